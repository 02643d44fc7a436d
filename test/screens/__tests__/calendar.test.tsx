import { screen } from "@testing-library/react-native";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { api, ids, launchApp, launchScreen, SERVER_URL, users } from "../support/app-harness";
import { pressControl } from "../support/user-actions";

describe("the month view of an event from the 10th to the 12th", () => {
  beforeEach(async () => {
    const body = { title: "Hegeschau", start: "2027-11-10T12:00:00Z", end: "2027-11-12T12:00:00Z", allDay: true };
    api.callRoute(users.admin, eventRoutes.create, { body });
    await launchApp({ user: users.admin, url: `${SERVER_URL}/calendar` });
    await pressControl("Monat", "radio");
    await pressControl("Nächster Monat");
  });

  test("marks each of its days", () => {
    const days = screen.getAllByRole("radio", { name: /Hegeschau/ });
    expect(days.map(({ props }) => props.accessibilityLabel.match(/\d+/)[0])).toEqual(["10", "11", "12"]);
    expect(days[0]).toHaveTextContent("10");
    expect(days[1]).toHaveTextContent("11");
    expect(days[2]).toHaveTextContent("12");
  });

  test("lists it on its last day", async () => {
    await pressControl(/, 12\. /, "radio");
    expect(screen.getByRole("button", { name: /Hegeschau/ })).toBeVisible();
  });

  test("does not list it on the day after", async () => {
    await pressControl(/, 13\. /, "radio");
    expect(screen.getByText(/^Am 13\..* steht nichts an/)).toBeVisible();
  });

  test("prefills a new event with the selected day", async () => {
    await pressControl(/, 13\. /, "radio");
    await pressControl("Neuer Termin");
    expect(screen.getByLabelText("Datum")).toHaveDisplayValue("13.11.2027");
  });
});

test("a reply with guests can be given through the news feed's banner", async () => {
  await launchApp({ user: users.admin });
  await pressControl(/Herbstdrückjagd/);
  await pressControl("Ja", "radio");
  expect(screen.getByText("2 Zusagen · 1 Gast")).toBeVisible();
  await pressControl("Ein Gast mehr");
  expect(screen.getByText("2 Zusagen · 2 Gäste")).toBeVisible();
  await pressControl("Ein Gast mehr");
  expect(screen.getByText("2 Zusagen · 3 Gäste")).toBeVisible();
});

test("an admin sees who has replied and who has not", async () => {
  api.callRoute(users.member, eventRoutes.reply, { params: { id: ids.event }, body: { answer: "yes", guests: 2 } });
  await launchScreen(users.admin, "Event", { id: ids.event });
  await pressControl("Antworten ansehen");
  expect(screen.root).toHaveTextContent(
    /Zugesagt \(1\).*Gisela Voß.*mit 2 Gästen.*Noch ohne Antwort \(1\).*Hubert Brandt/,
  );
});

test("a member cannot open the replies", async () => {
  await launchScreen(users.member, "Event", { id: ids.event });
  expect(screen.getByText("1 Zusage · 1 Gast")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Antworten ansehen" })).not.toBeOnTheScreen();
});
