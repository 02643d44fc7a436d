import { fireEvent, screen } from "@testing-library/react-native";
import { i18n } from "@waidkreis/app/src/i18n";
import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { Directory, File, Paths } from "expo-file-system";
import { AccessibilityInfo, Platform } from "react-native";
import { api, ids, launchApp, launchScreen, SERVER_URL, users } from "./support/app-harness";
import { device } from "./support/device";
import { writeMediaFile } from "./support/media-files";
import { IN_TERRITORY } from "./support/sample-group";
import {
  advanceTime,
  enterText,
  findHostElements,
  pressAndroidBack,
  pressControl,
  tapSketchMapCentre,
} from "./support/user-actions";

const queryButton = (name) => screen.queryByRole("button", { name });

// iOS has no back button.
if (Platform.OS === "android") {
  describe("hardware back button", () => {
    async function pressBackOnFilledForm() {
      await launchScreen(users.member, "ReportDefect", { id: ids.stand });
      await enterText("Was ist nicht in Ordnung?", "Dach undicht");
      await pressAndroidBack();
    }

    test("closes an untouched form", async () => {
      await launchScreen(users.member, "ReportDefect", { id: ids.stand });
      await pressAndroidBack();
      expect(screen.getByText("gisela@example.org")).toBeVisible();
    });

    test("closes a filled form only after confirmation", async () => {
      await pressBackOnFilledForm();
      expect(screen.getByText("Eingaben verwerfen?")).toBeVisible();
      await pressControl("Verwerfen");
      expect(screen.getByText("gisela@example.org")).toBeVisible();
    });

    test("dismisses the confirmation and keeps the input", async () => {
      await pressBackOnFilledForm();
      await pressAndroidBack();
      expect(screen.queryByText("Eingaben verwerfen?")).not.toBeOnTheScreen();
      expect(screen.getByDisplayValue("Dach undicht")).toBeVisible();
    });
  });
}

describe("camera permission denied", () => {
  beforeEach(async () => {
    device.deniedPermissions.add("camera");
    await launchScreen(users.member, "ReportDefect", { id: ids.stand });
    await pressControl("Foto hinzufügen");
    await pressControl("Foto aufnehmen");
  });

  test("the form explains the alternatives", () => {
    expect(screen.getByText(/darf die Kamera nicht nutzen/)).toBeVisible();
  });

  test("the next attempt opens the library directly", async () => {
    device.pickerAssets = [{ uri: writeMediaFile("Leiter.jpg", { width: 800, height: 600 }), type: "image" }];
    await pressControl("Foto hinzufügen");
    expect(queryButton("Leiter.jpg entfernen")).toBeVisible();
  });
});

describe("location field", () => {
  beforeEach(() => launchScreen(users.member, "NewPost", { kind: "sighting" }));

  test("takes the GPS position", async () => {
    device.position = { lat: 52.951, lng: 10.201 };
    await pressControl("Mein Standort");
    expect(screen.getByText("Eichengrund Nord · 52.95100, 10.20100")).toBeVisible();
  });

  test("times out after 30 seconds without a GPS fix", async () => {
    await pressControl("Mein Standort");
    await advanceTime(30_000);
    expect(screen.getByText(/lässt sich gerade nicht bestimmen/)).toBeVisible();
  });

  test("explains the alternatives when the permission is denied", async () => {
    device.deniedPermissions.add("location");
    await pressControl("Mein Standort");
    expect(screen.getByText(/darf deinen Standort nicht nutzen/)).toBeVisible();
  });

  test("takes a tap on the map without requesting the permission", async () => {
    await pressControl("Auf der Karte");
    await tapSketchMapCentre();
    await pressControl("Ort übernehmen");
    expect(
      screen.getByText(`Eichengrund Nord · ${IN_TERRITORY.lat.toFixed(5)}, ${IN_TERRITORY.lng.toFixed(5)}`),
    ).toBeVisible();
    expect(device.requestedPermissions).not.toContain("location");
  });
});

describe("documents", () => {
  beforeEach(() => launchScreen(users.member, "Document", { id: ids.document }));

  test("the PDF viewer receives a downloaded file", () => {
    const { source, trustAllCerts } = screen.getByTestId("pdf-view").props;
    expect(new File(source.uri).textSync()).toBe("%PDF-1.7");
    expect(trustAllCerts).toBe(false);
  });

  test("the share sheet receives the file under its title, also a second time", async () => {
    await pressControl("Teilen");
    await pressControl("Teilen");
    const expectedFile = { name: "Jagdzeiten.pdf", mimeType: "application/pdf", content: "%PDF-1.7" };
    expect(device.sharedFiles).toEqual([expectedFile, expectedFile]);
  });

  test("signing out deletes the downloaded and the shared copy", async () => {
    const listFiles = (directory) =>
      directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry.uri));
    await pressControl("Teilen");
    await pressControl("Zurück");
    await pressControl("Einstellungen");
    await pressControl("Abmelden");
    await pressControl("Abmelden");
    expect([Paths.document, Paths.cache].flatMap(listFiles)).toEqual([]);
  });
});

test("the data export is downloaded natively, with the bearer token, and then shared", async () => {
  const downloadFile = jest.spyOn(File, "downloadFileAsync");
  await launchScreen(users.member, "Settings");
  await pressControl("Meine Daten herunterladen");
  const [token] = device.keychain.values();
  const headers = { Authorization: `Bearer ${token}` };
  expect(downloadFile).toHaveBeenCalledWith(`${SERVER_URL}/api/me/export.zip`, expect.any(File), { headers });
  expect(device.sharedFiles).toMatchObject([{ name: "Waidkreis Gisela Voß.zip", mimeType: "application/zip" }]);
});

test("a failed download of the data export shows an error and shares nothing", async () => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValueOnce(new Error("Unable to download a file"));
  await launchScreen(users.member, "Settings");
  await pressControl("Meine Daten herunterladen");
  expect(screen.getByText(/^Das Herunterladen hat nicht geklappt/)).toBeVisible();
  expect(device.sharedFiles).toEqual([]);
});

describe("video", () => {
  async function pickReel(duration) {
    const uri = writeMediaFile("IMG_2.mov", { width: 2160, height: 3840, duration });
    device.pickerAssets = [{ uri, type: "video", fileName: "IMG_2.mov", mimeType: "video/quicktime" }];
    await launchScreen(users.member, "NewPost", { kind: "reel" });
    await pressControl("Video hinzufügen");
    await pressControl("Aus der Galerie wählen");
  }

  test("a picked clip is compressed before the upload", async () => {
    await pickReel(42);
    await pressControl("Veröffentlichen");
    const { bytes } = api.database.media.get(api.database.posts.list().at(-1).videoId);
    expect(JSON.parse(Buffer.from(bytes).toString())).toEqual({ width: 720, height: 1280, duration: 42 });
  });

  test("a clip longer than 60 seconds is rejected on the device", async () => {
    await pickReel(61);
    expect(screen.getByText(/Erlaubt sind höchstens 60 Sekunden/)).toBeVisible();
  });

  test("a deep link opens a reel that is not on the first page", async () => {
    for (let index = 0; index < LIMITS.pageSize; index++) {
      jest.advanceTimersByTime(1_000);
      api.callRoute(users.admin, boardRoutes.create, { body: { kind: "reel", title: "Neuer", videoId: ids.video } });
    }
    await launchScreen(users.member, "Reels", { id: ids.reel });
    expect(screen.getByRole("heading", { name: "Rotte an der Suhle" })).toBeVisible();
  });

  test("a hidden reel leaves the player", async () => {
    await launchScreen(users.member, "Board", { kind: "reel" }, "board");
    await pressControl(/Rotte an der Suhle/);
    await pressControl(i18n.t("board.reels.more"));
    await pressControl("Ausblenden");
    await pressControl("Nur diesen Beitrag");
    expect(screen.queryByText("Rotte an der Suhle")).not.toBeOnTheScreen();
  });

  test("a reel streams muted, with the bearer token", async () => {
    await launchScreen(users.member, "Reels", { id: ids.reel });
    const [token] = device.keychain.values();
    expect(screen.getByTestId("video-view").props.player).toMatchObject({
      playing: true,
      muted: true,
      source: { uri: `${SERVER_URL}/api/media/${ids.video}`, headers: { Authorization: `Bearer ${token}` } },
    });
  });
});

describe("keyboard", () => {
  test("a focused input scrolls above a tall footer", async () => {
    await launchScreen(users.member, "Rename");
    fireEvent(queryButton("Speichern"), "layout", { nativeEvent: { layout: { height: 200 } } });
    const scrollView = findHostElements(({ props }) => props.bottomOffset).at(-1);
    expect(scrollView.props.bottomOffset).toBe(256);
  });

  test("follows the app's dark theme on a light system", async () => {
    await launchScreen(users.member, "Settings");
    await pressControl("Dunkel", "radio");
    await pressControl("Namen ändern");
    expect(screen.getByLabelText("Dein Name")).toHaveProp("keyboardAppearance", "dark");
  });
});

test("the snackbar on the sign-in screen is positioned within the safe area's padding", async () => {
  await launchApp();
  await enterText("E-Mail-Adresse", users.member.email);
  await pressControl("Anmeldelink senden");
  await pressControl("Erneut senden");
  const [safeArea] = findHostElements(({ type }) => type === "RNCSafeAreaView");
  expect(safeArea).toContainElement(screen.getByText("Eine neue E-Mail ist unterwegs."));
  // An absolutely positioned direct child would ignore the padding.
  expect(safeArea.children.map(({ props }) => props.style)).toEqual([{ flex: 1 }]);
});

describe("screen readers", () => {
  test("cannot reach the screen behind a dialog until it closes", async () => {
    await launchScreen(users.member, "ReportDefect", { id: ids.stand });
    await pressControl("Foto hinzufügen");
    expect(queryButton("Meldung senden")).toBeNull();
    await pressControl("Schließen");
    expect(queryButton("Meldung senden")).toBeVisible();
  });

  test("cannot reach the tabs behind the photo viewer", async () => {
    await launchScreen(users.member, "Photos", { id: ids.photo });
    expect(screen.queryAllByRole("tab")).toHaveLength(0);
  });

  test("announce a failed validation", async () => {
    await launchApp();
    await pressControl("Anmeldelink senden");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Bitte prüfe die markierten Felder.");
  });
});

describe("native gestures that would cancel a pan on the sketch map", () => {
  test.each([
    ["Facility", "stand"],
    ["HuntPlan", "event"],
  ])("no scroll view encloses the enlarged map of %s", async (screenName, recordName) => {
    await launchScreen(users.member, screenName, { id: ids[recordName] });
    await pressControl("Karte groß zeigen");
    const map = screen.getByLabelText("Skizze");
    const scrollViews = findHostElements(({ type }) => type === "RCTScrollView");
    expect(scrollViews.length).toBeGreaterThan(0);
    for (const scrollView of scrollViews) expect(scrollView).not.toContainElement(map);
  });

  test("the full-screen back gesture is disabled", async () => {
    await launchScreen(users.admin, "TerritoryEditor", { id: ids.territory });
    const nativeScreen = findHostElements(({ type }) => type === "RNSScreen").at(-1);
    expect(nativeScreen.props.fullScreenSwipeEnabled).toBe("false");
  });
});
