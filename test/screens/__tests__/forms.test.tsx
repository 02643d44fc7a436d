import { screen } from "@testing-library/react-native";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { api, ids, launchApp, launchScreen, SERVER_URL, users } from "../support/app-harness";
import { device } from "../support/device";
import { IN_TERRITORY } from "../support/sample-group";
import { enterText, pressControl } from "../support/user-actions";

describe("a report of a dead wild boar", () => {
  beforeEach(async () => {
    const createContact = (role, name) =>
      api.callRoute(users.admin, contactRoutes.create, { body: { role, name, phone: "0171 3920001" } });
    createContact("swineFever", "Dr. Ahrens");
    createContact("wolfOfficer", "Ute Wulf");
    await launchScreen(users.member, "ReportHarvest");
    await pressControl("Fallwild", "radio");
    await pressControl("Schwarzwild", "radio");
  });

  test("offers only the swine fever contact", () => {
    expect(screen.getByText("Dr. Ahrens")).toBeVisible();
    expect(screen.queryByText("Ute Wulf")).not.toBeOnTheScreen();
  });

  test("offers only the wolf officer once it is changed to a roe deer killed by a wolf", async () => {
    await pressControl("Wolfsriss", "radio");
    await pressControl("Rehwild", "radio");
    expect(screen.getByText("Ute Wulf")).toBeVisible();
    expect(screen.queryByText("Dr. Ahrens")).not.toBeOnTheScreen();
  });

  test("requires an age class", async () => {
    await pressControl("Meldung senden");
    expect(screen.getByText("Wähle eine Altersklasse.")).toBeVisible();
  });

  test("rejects a future date", async () => {
    await pressControl("Unbekannt", "radio");
    await enterText("Datum", "1.1.2099");
    await pressControl("Meldung senden");
    expect(screen.getByText("Das liegt in der Zukunft.")).toBeVisible();
  });

  test("accepts a short date and a time with a dot", async () => {
    await pressControl("Unbekannt", "radio");
    await enterText("Datum", "3.11.24");
    await enterText("Uhrzeit", "6.30");
    await pressControl("Meldung senden");
    expect(api.database.harvestReports.list().at(-1)).toMatchObject({
      ageClass: "unknown",
      at: "2024-11-03T05:30:00.000Z",
      season: "2024/25",
    });
  });

  test("takes its territory from the GPS position", async () => {
    device.position = IN_TERRITORY;
    expect(screen.getByRole("button", { name: "Revier: Ohne Revier" })).toBeVisible();
    await pressControl("Mein Standort");
    expect(screen.getByRole("button", { name: "Revier: Eichengrund Nord" })).toBeVisible();

    await pressControl("Unbekannt", "radio");
    await pressControl("Meldung senden");
    expect(api.database.harvestReports.list().at(-1)).toMatchObject({
      species: "wildBoar",
      territoryId: ids.territory,
    });
  });
});

describe("a venison offer", () => {
  const getOffer = () => api.database.posts.list().at(-1);

  beforeEach(async () => {
    await launchApp({ user: users.member, url: `${SERVER_URL}/board?kind=venison` });
    await pressControl("Wildbret anbieten");
    await enterText("Teilstück", "Rücken");
    await enterText("Gewicht", "1,8");
    await enterText("Telefon", "0171 / 39200-14");
    await pressControl("Veröffentlichen");
  });

  test("accepts a weight with a decimal comma", () => {
    expect(getOffer()).toMatchObject({ weightKg: 1.8, contactEmail: "" });
    expect(screen.getByRole("button", { name: /Rücken/ })).toHaveTextContent(/Rücken.*1,8 kg/);
  });

  test("accepts a price with a decimal point when it is edited", async () => {
    await pressControl(/Rücken/);
    await pressControl("Bearbeiten");
    await enterText("Kilopreis", "18.50");
    await pressControl("Speichern");
    expect(getOffer()).toMatchObject({ weightKg: 1.8, pricePerKg: 18.5 });
    expect(screen.getByText(/18,50\s€ je kg/)).toBeVisible();
  });

  test("hides its phone number once it is done", async () => {
    await pressControl(/Rücken/);
    expect(screen.getByRole("button", { name: /39200-14/ })).toBeVisible();
    await pressControl("Ist erledigt");
    expect(screen.queryByRole("button", { name: /39200-14/ })).not.toBeOnTheScreen();
    expect(getOffer()).toMatchObject({ weightKg: 1.8, contactEmail: "", done: true });
  });
});

test("the timeline and the reservation form warn of a stand's defect", async () => {
  await launchScreen(users.member, "StandTimeline");
  expect(screen.getByRole("button", { name: "Moorkanzel" })).toHaveTextContent(/Mangel/);
  await pressControl("Moorkanzel");
  expect(screen.getByLabelText("Beginn")).toBeVisible();
  expect(screen.getByText(/Dritte Sprosse lose/)).toBeVisible();
});
