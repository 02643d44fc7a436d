import { screen } from "@testing-library/react-native";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { api, ids, launchApp, launchScreen, SERVER_URL, terminateApp, users } from "./support/app-harness";
import { device } from "./support/device";
import { clearDirectory, writeMediaFile } from "./support/media-files";
import { requestLinkToken, YEARLING_SHOT } from "./support/sample-group";
import { enterText, openDeepLink, pressControl, setOnline } from "./support/user-actions";

describe("sign-in", () => {
  async function requestSignInCode() {
    await launchApp();
    await enterText("E-Mail-Adresse", "Gisela@example.org ");
    await pressControl("Anmeldelink senden");
    return api.database.signInMails.list()[0].code;
  }

  test("the mailed code opens the news feed", async () => {
    await enterText("Code aus der E-Mail", await requestSignInCode());
    await pressControl("Anmelden");
    expect(screen.getByText("Wolf im Revier")).toBeVisible();
  });

  test("a wrong code shows an error and stores no session", async () => {
    const code = await requestSignInCode();
    await enterText("Code aus der E-Mail", code === "11111111" ? "22222222" : "11111111");
    await pressControl("Anmelden");
    expect(screen.getByText(/Der Code stimmt nicht/)).toBeVisible();
    expect(device.keychain.size).toBe(0);
  });

  test("a universal link signs in from a cold start", async () => {
    await launchApp({ url: `${SERVER_URL}/sign-in#token=${requestLinkToken(api, users.member.email)}` });
    await pressControl("Jetzt anmelden");
    expect(screen.getByText("Wolf im Revier")).toBeVisible();
  });

  test("a custom scheme link signs in while the app is running", async () => {
    await launchApp();
    await openDeepLink(`waidkreis://sign-in#token=${requestLinkToken(api, users.member.email)}`);
    await pressControl("Jetzt anmelden");
    expect(screen.getByText("Wolf im Revier")).toBeVisible();
  });

  test("a deep link received while signed out opens after sign-in", async () => {
    await launchApp();
    await openDeepLink(`${SERVER_URL}/more/settings/name`);
    await openDeepLink(`waidkreis://sign-in#token=${requestLinkToken(api, users.member.email)}`);
    await pressControl("Jetzt anmelden");
    expect(screen.getByLabelText("Dein Name")).toBeVisible();
  });

  test("an invitation link supplies the code for joining", async () => {
    await launchApp({ user: users.newcomer, url: `${SERVER_URL}/join#code=${api.database.group.inviteCode}` });
    await enterText("Dein Name", "Nora Timm");
    await pressControl("Gruppe beitreten");
    expect(screen.getByText(/Deine Anfrage liegt bei „Hegering Eichengrund“/)).toBeVisible();
  });

  test("a keychain read error keeps the session for a retry", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed."));
    await launchApp({ user: users.member });
    await pressControl("Erneut versuchen");
    expect(screen.getByText("Wolf im Revier")).toBeVisible();
  });
});

describe("harvest report with 7 of 10 yearlings shot", () => {
  const reportOtherShots = (count) =>
    api.callRoute(users.admin, harvestRoutes.create, { body: { ...YEARLING_SHOT, count } });
  const listNewReports = () =>
    api.database.harvestReports.list(({ id, userId }) => userId === users.member.id && id !== ids.report);

  async function openYearlingReport() {
    await launchApp({ user: users.member });
    await pressControl("Strecke melden");
    await pressControl("Jährling", "radio");
  }

  test("the light is green before submitting", async () => {
    await openYearlingReport();
    expect(screen.getByRole("img", { name: "Abschussampel: grün" })).toBeVisible();
    expect(screen.getByText("7 von 10, noch 3 frei")).toBeVisible();
  });

  test("the eighth shot is stored and turns the light amber", async () => {
    await openYearlingReport();
    await pressControl("Meldung senden");
    expect(listNewReports()).toMatchObject([{ category: "shot", ageClass: "yearling", sex: "m", count: 1 }]);

    await pressControl("Strecke melden");
    await pressControl("Jährling", "radio");
    expect(screen.getByRole("img", { name: "Abschussampel: gelb" })).toBeVisible();
  });

  test("a red light disables submitting a shot", async () => {
    reportOtherShots(3);
    await openYearlingReport();
    expect(screen.getByRole("img", { name: "Abschussampel: rot" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Meldung senden" })).toBeDisabled();
  });

  test("a red light still accepts fallen game", async () => {
    reportOtherShots(3);
    await openYearlingReport();
    await pressControl("Fallwild", "radio");
    await pressControl("Meldung senden");
    expect(listNewReports()).toMatchObject([{ category: "fallen", status: "booked" }]);
  });

  test("the author is told when a queued shot is rejected on reconnect", async () => {
    await openYearlingReport();
    await setOnline(false);
    await pressControl("Meldung senden");
    reportOtherShots(3);
    await setOnline(true);
    expect(screen.getByText(/10 von 10 sind schon erlegt/)).toBeVisible();
    expect(listNewReports()).toEqual([]);
  });
});

describe("reservation of a stand that another member reserves for 06:00–09:00 meanwhile", () => {
  const listOwnReservations = () =>
    api.database.reservations.list(({ userId, eventId }) => userId === users.member.id && !eventId);

  async function submitReservation(startTime) {
    await launchScreen(users.member, "Reserve", { facilityId: ids.stand, day: "2027-10-15" });
    const body = { facilityId: ids.stand, start: "2027-10-15T06:00:00+02:00", end: "2027-10-15T09:00:00+02:00" };
    api.callRoute(users.admin, reservationRoutes.create, { body });
    await enterText("Beginn", startTime);
    await enterText("Ende", "10:00");
    await pressControl("Reservieren");
  }

  test("an overlapping slot is rejected with the holder's name and hours", async () => {
    await submitReservation("08:00");
    expect(screen.getByText("Hubert Brandt hat „Moorkanzel“ schon reserviert: Morgen · 06:00–09:00.")).toBeVisible();
    expect(listOwnReservations()).toEqual([]);
  });

  test("an adjacent slot, typed with the decimal keypad's comma, is stored", async () => {
    await submitReservation("9,00");
    expect(listOwnReservations()).toMatchObject([
      { start: "2027-10-15T07:00:00.000Z", end: "2027-10-15T08:00:00.000Z" },
    ]);
  });
});

describe("offline", () => {
  async function queueDefectWithPhoto() {
    const uri = writeMediaFile("IMG_1.heic", { width: 3024, height: 4032 });
    device.pickerAssets = [{ uri, type: "image", fileName: "IMG_1.heic", mimeType: "image/heic" }];
    await launchScreen(users.member, "ReportDefect", { id: ids.stand });
    await setOnline(false);
    await enterText("Was ist nicht in Ordnung?", "Dach undicht");
    await pressControl("Foto hinzufügen");
    await pressControl("Aus der Galerie wählen");
    await pressControl("Meldung senden");
  }

  test("a tab that was never opened shows its data after a cold start", async () => {
    await launchApp({ user: users.member });
    await terminateApp();
    device.isOnline = false;
    await launchApp({ url: `${SERVER_URL}/more/contacts` });
    expect(screen.getByText("Karl Schweiß")).toBeVisible();
    expect(screen.getByRole("button", { name: "0171 1234567 anrufen" })).toBeVisible();
    expect(screen.getByText(/^Offline/)).toBeVisible();
  });

  test("a form with a picked photo waits in the outbox", async () => {
    await queueDefectWithPhoto();
    await pressControl("Postausgang (1)");
    expect(screen.getByText("Wartet auf Versand")).toBeVisible();
    expect(screen.getByText(/1 Datei/)).toBeVisible();
  });

  test("a queued photo survives a restart and a cache purge, and is sent once on reconnect", async () => {
    await queueDefectWithPhoto();
    await terminateApp();
    clearDirectory(Paths.cache);
    await launchApp();
    await setOnline(true);

    const defects = api.database.defects.list(({ description }) => description === "Dach undicht");
    expect(defects).toHaveLength(1);
    const { contentType, bytes } = api.database.media.get(defects[0].photoKeys[0]);
    expect(contentType).toBe("image/jpeg");
    expect(JSON.parse(Buffer.from(bytes).toString())).toEqual({ width: 1500, height: 2000 });
  });
});
