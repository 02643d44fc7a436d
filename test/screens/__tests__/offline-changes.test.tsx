import { screen } from "@testing-library/react-native";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { api, ids, launchApp, launchScreen, SERVER_URL, terminateApp, users } from "../support/app-harness";
import { device } from "../support/device";
import { createPhotoAsset } from "../support/media-files";
import { YEARLING_SHOT } from "../support/sample-group";
import { enterText, pressControl, setOnline } from "../support/user-actions";

test("a language chosen offline is stored in the account on reconnect", async () => {
  await launchScreen(users.member, "Settings");
  await setOnline(false);
  await pressControl("English", "radio");
  await setOnline(true);
  expect(api.database.users.get(users.member.id).language).toBe("en");
});

describe("two replies to an event that is first opened offline", () => {
  beforeEach(async () => {
    await launchApp({ user: users.admin });
    await terminateApp();
    device.isOnline = false;
    await launchApp({ url: `${SERVER_URL}/calendar` });
    await pressControl(/Herbstdrückjagd/);
    await pressControl("Nein", "radio");
    await pressControl("Ja", "radio");
  });

  test("show the last one as queued", () => {
    expect(screen.getByRole("radio", { name: "Ja" })).toBeChecked();
    expect(screen.getByText("Wartet auf Versand")).toBeVisible();
  });

  test("store the last one on reconnect", async () => {
    await setOnline(true);
    expect(screen.getByText("2 Zusagen · 1 Gast")).toBeVisible();
    expect(screen.queryByText("Wartet auf Versand")).not.toBeOnTheScreen();
  });
});

test("the second of two changes to a contact does not undo the first", async () => {
  async function editContact(label, text) {
    await pressControl("Karl Schweiß bearbeiten");
    await enterText(label, text);
    await pressControl("Speichern");
  }
  await launchScreen(users.admin, "Contacts");
  await setOnline(false);
  await editContact("Telefon", "0171 3920014");
  await editContact("Hinweis", "Tag und Nacht");
  expect(screen.getAllByText("Wartet auf Versand")).toHaveLength(1);

  await setOnline(true);
  expect(screen.getByText("Tag und Nacht")).toBeVisible();
  expect(screen.getByRole("button", { name: "0171 3920014 anrufen" })).toBeVisible();
});

test("the second of two changes to a post keeps the first one's text and photo", async () => {
  device.pickerAssets = [createPhotoAsset("wiese.jpg")];
  await launchScreen(users.admin, "NewsPost", { id: ids.news });
  await setOnline(false);
  await pressControl("Bearbeiten");
  await enterText("Text", "Um 4 Uhr an der Mühle.");
  await pressControl(/hinzufügen$/);
  await pressControl("Aus der Galerie wählen");
  await pressControl("Speichern");
  await pressControl("Bearbeiten");
  expect(screen.getByLabelText("Text")).toHaveDisplayValue("Um 4 Uhr an der Mühle.");

  await enterText("Überschrift", "Kitzrettung");
  await pressControl("Speichern");
  expect(screen.getByText("Wartet auf Versand")).toBeVisible();

  await setOnline(true);
  const post = api.database.news.get(ids.news);
  expect(post).toMatchObject({ title: "Kitzrettung", body: "Um 4 Uhr an der Mühle." });
  expect(post.attachments).toMatchObject([
    { key: ids.photo },
    { key: ids.video },
    { key: ids.pdf },
    { name: "wiese.jpg" },
  ]);
});

test("a queued correction that adds shots counts in the light after a restart", async () => {
  await launchScreen(users.member, "CorrectHarvest", { id: ids.report });
  await setOnline(false);
  await enterText("Anzahl", "9");
  await pressControl("Speichern");
  expect(screen.queryByLabelText("Anzahl")).not.toBeOnTheScreen();

  await terminateApp();
  await launchApp({ url: `${SERVER_URL}/more/harvest/free` });
  expect(screen.getByText(/9 von 10/)).toBeVisible();
});

describe("a queued shot whose target is reached while the app is closed", () => {
  beforeEach(async () => {
    await launchScreen(users.member, "ReportHarvest");
    await setOnline(false);
    await pressControl("Jährling", "radio");
    await enterText("Bemerkung", "Am Mühlenbach");
    await enterText("Gewicht, aufgebrochen", "12,5");
    await pressControl("Meldung senden");
    await terminateApp();
    api.callRoute(users.admin, harvestRoutes.create, { body: { ...YEARLING_SHOT, count: 3 } });
    device.isOnline = true;
    await launchApp();
  });

  test("is reported as rejected on the next start", () => {
    expect(screen.getByText(/10 von 10 sind schon erlegt/)).toBeVisible();
  });

  test("can be passed on to the admins from the outbox", async () => {
    await pressControl("Zum Postausgang");
    await pressControl("An die Admins weitergeben");
    expect(screen.getByText("Alles gesendet")).toBeVisible();
    expect(api.database.harvestReports.list().at(-1)).toMatchObject({
      status: "waiting",
      remark: "Am Mühlenbach",
      weightKg: 12.5,
    });
  });
});
