import { screen } from "@testing-library/react-native";
import { i18n } from "@waidkreis/app/src/i18n";
import { screens } from "@waidkreis/app/src/navigation/screens";
import { ids, launchApp, launchScreen, users } from "./support/app-harness";
import { findHostElements } from "./support/user-actions";

/**
 * One case per screen. `text` is the expected text and `value` the expected content of an input.
 * `records` maps route params to names in the sample data, and `params` holds literal ones.
 */
const SCREEN_CASES = {
  SignIn: { text: "Anmeldelink senden" },
  Legal: { params: { page: "imprint" }, text: "Verantwortlich: Hubert Brandt" },
  Welcome: { text: "Gruppe beitreten" },
  FindGroup: { params: { name: "Nora Timm" }, value: "Nora Timm" },
  FoundGroup: { text: "Art der Gruppe" },
  BusinessSignUp: { text: "Name des Betriebs" },
  More: { text: "gisela@example.org" },
  Outbox: { text: "Alles gesendet" },
  Settings: { text: "Darstellung" },
  Rename: { value: "Gisela Voß" },
  DeleteAccount: { text: "Das wird gelöscht" },
  GroupSettings: { text: "Europe/Berlin" },
  Members: { text: "Jonas Lüders" },
  Member: { records: { id: "member" }, text: "gisela@example.org" },
  Invite: { text: /^\w{4}-\w{4}$/ },

  Adverts: { text: "Ferngläser im Angebot" },
  AdvertForm: { records: { id: "advert" }, value: "Ferngläser im Angebot" },
  Advert: { records: { id: "advert" }, text: "Läuft" },
  AdvertReviews: { text: "Ferngläser im Angebot" },

  Board: { tab: "board", text: "Wolf · 3 Stück" },
  NewPost: { params: { kind: "sighting" }, value: "14.10.2027" },
  Post: { records: { id: "sale" }, text: "900 €" },
  EditPost: { records: { id: "sale" }, value: "Teckelwelpen" },
  Reels: { records: { id: "reel" }, text: "Rotte an der Suhle" },
  Register: { text: "Gisela Voß" },
  Complaint: { records: { postId: "wanted" }, text: "Spam oder Betrug" },
  Hidden: { text: "Alter Anhänger" },
  Waiting: { text: "Jonas Lüders" },

  Contacts: { text: "Karl Schweiß" },
  ContactForm: { records: { id: "contact" }, value: "0171 1234567" },
  Documents: { text: "Jagdzeiten" },
  NewDocument: { text: "Formulare" },
  Document: { records: { id: "document" }, text: "Jagdzeiten" },
  EditDocument: { records: { id: "document" }, value: "Jagdzeiten" },

  Calendar: { tab: "calendar", text: "Herbstdrückjagd" },
  CalendarSubscription: { text: /events\.ics$/ },
  EventForm: { records: { id: "event" }, value: "Am Forsthaus" },
  Event: { records: { id: "event" }, text: "Am Forsthaus" },
  EventReplies: { records: { id: "event" }, text: "mit einem Gast" },

  ReportHarvest: { text: "noch 3 frei" },
  HarvestReport: { records: { id: "report" }, text: "UE-0815" },
  CorrectHarvest: { records: { id: "report" }, value: "UE-0815" },
  MyHarvest: { text: /Jährling/ },
  FreeGame: { text: /noch 3 frei/ },
  HarvestOverview: { value: "10" },
  HarvestList: { text: /Gisela Voß/ },

  MapImport: { text: "Reviere und Hochsitze aus einer Datei" },
  ContactImport: { text: "Kontakte aus deiner Liste" },
  MemberImport: { text: "Alle Mitglieder auf einmal einladen" },

  Map: { tab: "map", text: "Eichengrund Nord" },
  Territories: { text: "Eichengrund Nord" },
  TerritoryEditor: { records: { id: "territory" }, text: /4 Punkte/ },
  Facilities: { text: "Moorkanzel" },
  FacilityEditor: { records: { id: "stand" }, value: "Moorkanzel" },
  StandCondition: { text: /Dritte Sprosse lose/ },
  Facility: { records: { id: "stand" }, text: "Nur bei Westwind." },
  ReportDefect: { records: { id: "stand" }, text: "Moorkanzel" },
  CloseFacility: { records: { id: "stand" }, text: /2 Reservierungen werden storniert/ },
  RecordCheck: { records: { id: "stand" }, value: "14.10.2027" },

  Photos: { records: { id: "photo" }, text: "Foto" },
  Pdf: { records: { id: "pdf" }, params: { name: "Merkblatt.pdf" }, text: "Merkblatt.pdf" },

  News: { tab: "news", text: "Wolf im Revier" },
  NewsPost: { records: { id: "news" }, text: "https://example.org/wolf" },
  WriteNews: { records: { id: "news" }, value: "Wolf im Revier" },
  Inbox: { text: "Jagdzeiten" },

  MyReservations: { text: "Moorkanzel" },
  WhoIsOut: { text: /Hubert Brandt/ },
  StandTimeline: { text: "Moorkanzel" },
  Reserve: { records: { facilityId: "stand" }, text: "Sonnenaufgang" },
  HuntPlan: { records: { id: "event" }, text: /Moorkanzel/ },
  EditHuntPlan: { records: { id: "event" }, text: /1 Stand vergeben/ },
};

const POST_KIND_CASES = [
  ["sighting", "Wolf · 3 Stück"],
  ["experience", "Nebelmorgen"],
  ["sale", "Teckelwelpen"],
  ["wanted", "Suche Wildwanne"],
  ["venison", /Keule/],
  ["opportunity", "Begehungsschein"],
  ["reel", "Rotte an der Suhle"],
];

/** Returns the least privileged user who may open `screenName`, or undefined for a public screen. */
function getUserFor(screenName) {
  const { access } = screens[screenName];
  return access === "account" ? users.member : users[access];
}

function resolveRecordIds(records) {
  return Object.fromEntries(Object.entries(records).map(([param, name]) => [param, ids[name] ?? users[name].id]));
}

function expectFullyLoaded() {
  expect(screen.queryByLabelText(i18n.t("common.loading"))).not.toBeOnTheScreen();
  expect(screen.queryByText(i18n.t("common.loadFailed"))).not.toBeOnTheScreen();
}

/** VoiceOver reads the label of a view only if the view is `accessible`. Browsers have no such condition. */
function listUnreadableImageLabels() {
  const images = findHostElements(({ props }) => props.role === "img" && props["aria-label"] && !props.accessible);
  return images.map(({ props }) => props["aria-label"]);
}

test("every registered screen has a test case", () => {
  expect(Object.keys(SCREEN_CASES).sort()).toEqual(Object.keys(screens).sort());
});

test.each(Object.entries(SCREEN_CASES))("%s renders its data", async (screenName, screenCase) => {
  const { records = {}, params, tab, text, value } = screenCase;
  await launchScreen(getUserFor(screenName), screenName, { ...params, ...resolveRecordIds(records) }, tab);

  expect(screen.UNSAFE_queryAllByType(screens[screenName].Component).length).toBe(1);
  expect(text ? screen.getAllByText(text)[0] : screen.getAllByDisplayValue(value)[0]).toBeVisible();
  expectFullyLoaded();
  expect(listUnreadableImageLabels()).toEqual([]);
});

describe.each(POST_KIND_CASES)("board kind %s", (kind, expectedHeadline) => {
  test("the segment lists the post", async () => {
    await launchScreen(users.member, "Board", { kind }, "board");
    expect(screen.getAllByText(expectedHeadline)[0]).toBeVisible();
  });

  test("the detail screen shows the post", async () => {
    await launchScreen(users.member, "Post", { id: ids[kind] });
    expect(screen.getAllByText(expectedHeadline)[0]).toBeVisible();
  });

  test("the create form renders", async () => {
    await launchScreen(users.member, "NewPost", { kind });
    expect(screen.getByText(i18n.t(`board.kinds.${kind}.create`))).toBeVisible();
  });
});

test("a pending member sees the approval notice instead of the news", async () => {
  await launchApp({ user: users.applicant });
  expect(screen.getByText(/Deine Anfrage liegt bei „Hegering Eichengrund“/)).toBeVisible();
  expect(screen.queryByText("Wolf im Revier")).not.toBeOnTheScreen();
});
