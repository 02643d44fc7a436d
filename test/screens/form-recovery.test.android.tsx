import { screen } from "@testing-library/react-native";
import { DAY_MS } from "@waidkreis/contracts/rules/time";
import { launchCameraAsync } from "expo-image-picker";
import { api, ids, launchApp, launchScreen, terminateApp, users } from "./support/app-harness";
import { device } from "./support/device";
import { createPhotoAsset } from "./support/media-files";
import { enterText, pressAndroidBack, pressControl, setOnline } from "./support/user-actions";

const LABEL = "Was ist nicht in Ordnung?";

async function fillDefectForm() {
  await launchScreen(users.member, "ReportDefect", { id: ids.stand });
  await enterText(LABEL, "Dach undicht");
}

async function openCamera() {
  await pressControl(/hinzufügen$/);
  await pressControl("Foto aufnehmen");
}

async function terminateAppInCamera() {
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await openCamera();
  await terminateApp();
}

function expectNewsFeed() {
  expect(screen.getByText("Wolf im Revier")).toBeVisible();
}

describe("after the app was terminated while the camera was open", () => {
  beforeEach(async () => {
    await fillDefectForm();
    device.pickerAssets = [createPhotoAsset("first.jpg")];
    await openCamera();
    await terminateAppInCamera();
  });

  test("the restored form sends its text, the earlier photo and the new photo", async () => {
    device.pendingPickerAssets = [createPhotoAsset("second.jpg")];
    await launchApp();
    await pressControl("Meldung senden");
    expect(api.database.defects.list().at(-1)).toMatchObject({
      facilityId: ids.stand,
      description: "Dach undicht",
      photoKeys: [expect.any(String), expect.any(String)],
    });
  });

  test("the form is restored although no photo was taken", async () => {
    await launchApp();
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue("Dach undicht");
    expect(screen.getByText(/Deine Eingaben sind wieder da/)).toBeVisible();
  });

  test("leaving the restored form asks first", async () => {
    await launchApp();
    await pressAndroidBack();
    expect(screen.getByText("Eingaben verwerfen?")).toBeVisible();
  });

  test("a later edit from the outbox shows the submitted text", async () => {
    await launchApp();
    await setOnline(false);
    await enterText(LABEL, "Dach und Tür undicht");
    await pressControl("Meldung senden");
    await pressControl("Postausgang (1)");
    await pressControl("Bearbeiten");
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue("Dach und Tür undicht");
  });

  test("the form is restored only once", async () => {
    await launchApp();
    await terminateApp();
    await launchApp();
    expectNewsFeed();
  });

  test("the form is not restored after a day", async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    await launchApp();
    expectNewsFeed();
  });

  test("the form is not restored for another user", async () => {
    await launchApp({ user: users.admin });
    expectNewsFeed();
  });
});

test("a restored edit form updates its record", async () => {
  await launchScreen(users.admin, "WriteNews", { id: ids.news });
  await enterText("Überschrift", "Wölfe im Revier");
  await terminateAppInCamera();
  device.pendingPickerAssets = [createPhotoAsset("track.jpg")];
  await launchApp();
  await pressControl("Speichern");
  expect(api.database.news.list()).toMatchObject([
    { title: "Wölfe im Revier", attachments: [{ key: ids.photo }, {}, {}, { name: "track.jpg" }] },
  ]);
});

test.each([
  ["AdvertForm", {}, "advertiser", "Überschrift"],
  ["NewPost", { kind: "sale" }, "member", "Überschrift"],
  ["FacilityEditor", {}, "admin", "Name"],
  ["NewDocument", {}, "admin", "Titel"],
])("%s is restored with its text and the new photo", async (screenName, params, role, label) => {
  await launchScreen(users[role], screenName, params);
  await enterText(label, "Ansitzleiter");
  await terminateAppInCamera();
  device.pendingPickerAssets = [createPhotoAsset("ladder.jpg")];
  await launchApp();
  expect(screen.getByLabelText(label)).toHaveDisplayValue("Ansitzleiter");
  expect(screen.getByRole("button", { name: /entfernen$/ })).toBeVisible();
});

test("no form is restored if the camera returned normally", async () => {
  await fillDefectForm();
  await openCamera();
  await terminateApp();
  await launchApp();
  expectNewsFeed();
});
