import { ANY_FILES, DOCUMENTS, PICTURES, REELS } from "@waidkreis/contracts/rules/media";
import * as Picker from "expo-image-picker";
import { WordedError } from "../../../i18n/describe";
import { pickFrom, sourcesFor } from "../sources";

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: "file:///cache/clip.mov", type: "video" }] })),
}));

function setCamera(permission) {
  jest.clearAllMocks();
  Picker.getCameraPermissionsAsync.mockResolvedValue(permission);
  Picker.requestCameraPermissionsAsync.mockResolvedValue(permission);
}

test("a form offers the sources of the kinds it takes, the likeliest first", async () => {
  setCamera({ granted: false, canAskAgain: true });
  expect(await sourcesFor(REELS)).toEqual(["recordVideo", "library"]);
  expect(await sourcesFor(DOCUMENTS)).toEqual(["files", "takePhoto", "library"]);
  expect(await sourcesFor(ANY_FILES)).toEqual(["takePhoto", "recordVideo", "library", "files"]);
});

test("with the camera denied only the library is left, and the camera never opens", async () => {
  setCamera({ granted: false, canAskAgain: false });
  expect(await sourcesFor(PICTURES)).toEqual(["library"]);
  await expect(pickFrom("takePhoto", PICTURES, 1)).rejects.toBeInstanceOf(WordedError);
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a reel's recording stops at 60 s, and has a name and type though the camera gives none", async () => {
  setCamera({ granted: true });
  expect(await pickFrom("recordVideo", REELS, 1)).toMatchObject([{ name: "clip.mov", mimeType: "video/mp4" }]);
  expect(Picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: "videos", videoMaxDuration: 60 });
});
