import { maxSecondsOf, type Accepted } from "@waidkreis/contracts/rules/media";
import * as Picker from "expo-image-picker";
import { i18n } from "../../i18n";
import { WordedError } from "../../i18n/describe";
import { pickFiles, type PickedFile } from "./picked-file";

export type Source = "takePhoto" | "recordVideo" | "library" | "files";

/** Where files of the accepted kinds can come from. A camera that the user has denied is left out. */
export async function sourcesFor({ kinds }: Accepted): Promise<Source[]> {
  const { granted, canAskAgain } = await Picker.getCameraPermissionsAsync();
  const camera = granted || canAskAgain;
  const sources: (Source | false)[] = [
    kinds[0] === "pdf" && "files",
    camera && kinds.includes("image") && "takePhoto",
    camera && kinds.includes("video") && "recordVideo",
    "library",
    kinds.indexOf("pdf") > 0 && "files",
  ];
  return sources.filter((source) => source !== false);
}

function filesOf({ assets }: Picker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, type, fileName, mimeType }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf("/") + 1),
    mimeType: mimeType ?? (type === "video" ? "video/mp4" : "image/jpeg"),
  }));
}

/** The result that the camera or library delivered after Android had destroyed the app. It can be read once. */
export async function takePendingFiles(): Promise<PickedFile[]> {
  const result = await Picker.getPendingResultAsync();
  return result && "assets" in result ? filesOf(result) : [];
}

export async function pickFrom(source: Source, accept: Accepted, most: number): Promise<PickedFile[]> {
  if (source === "files") return pickFiles(["application/pdf", "image/*"], most > 1);
  if (source === "library") {
    const mediaTypes = accept.kinds.flatMap((kind) => (kind === "pdf" ? [] : (`${kind}s` as const)));
    return filesOf(
      await Picker.launchImageLibraryAsync({ mediaTypes, allowsMultipleSelection: most > 1, selectionLimit: most }),
    );
  }
  if (!(await Picker.requestCameraPermissionsAsync()).granted) throw new WordedError(i18n.t("media.cameraDenied"));
  const mediaTypes = source === "takePhoto" ? "images" : "videos";
  return filesOf(await Picker.launchCameraAsync({ mediaTypes, videoMaxDuration: maxSecondsOf(accept) }));
}
