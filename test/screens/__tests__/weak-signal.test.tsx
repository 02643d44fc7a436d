import { screen } from "@testing-library/react-native";
import { i18n } from "@waidkreis/app/src/i18n";
import { serverPushGateway } from "@waidkreis/app/src/services/push/server-push-gateway";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { api, ids, launchApp, launchScreen, push, SERVER_URL, terminateApp, users } from "../support/app-harness";
import { device } from "../support/device";
import { YEARLING_SHOT } from "../support/sample-group";
import { advanceTime, emitGpsFix, enterText, pressControl, tapSketchMapCentre } from "../support/user-actions";

const LATENCY_MS = 4_000;

const sleep = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

function delayRequests() {
  device.interceptRequest = () => sleep(LATENCY_MS);
}

describe("leaving the harvest form while it is being sent", () => {
  beforeEach(async () => {
    await launchScreen(users.member, "ReportHarvest");
    await pressControl("Jährling", "radio");
    delayRequests();
    await pressControl("Meldung senden");
    await pressControl("Zurück");
  });

  test("the response does not close the screen that was opened next", async () => {
    await pressControl("Einstellungen");
    await advanceTime(LATENCY_MS);
    expect(screen.getByText("Darstellung")).toBeVisible();
  });

  test("a rejection is shown, and the report stays in the outbox", async () => {
    api.callRoute(users.admin, harvestRoutes.create, { body: { ...YEARLING_SHOT, count: 3 } });
    await advanceTime(LATENCY_MS);
    expect(screen.getByText(/10 von 10 sind schon erlegt/)).toBeVisible();
    await pressControl("Postausgang (1)");
    expect(screen.getByText("Nicht angenommen")).toBeVisible();
  });
});

describe("if the connection drops right after a write's response", () => {
  function failReads() {
    device.interceptRequest = ({ method }) => method === "get" && Promise.reject(new Error("Network Error"));
  }

  test("a reply stays selected", async () => {
    await launchScreen(users.member, "Event", { id: ids.event });
    failReads();
    await pressControl("Nein", "radio");
    expect(screen.getByRole("radio", { name: "Nein" })).toBeChecked();
  });

  test("a new reservation is listed", async () => {
    await launchScreen(users.member, "MyReservations");
    await pressControl("Freien Stand finden");
    await pressControl("Nächster Tag");
    await pressControl("Moorkanzel");
    failReads();
    await pressControl("Reservieren");
    expect(screen.queryByLabelText("Beginn")).not.toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeVisible();

    await pressControl("Zurück");
    expect(screen.getByRole("button", { name: /^Stornieren: Moorkanzel.*Morgen/ })).toBeVisible();
  });

  test("the last free shot turns the light red, also after a restart", async () => {
    api.callRoute(users.admin, harvestRoutes.create, { body: { ...YEARLING_SHOT, count: 2 } });
    await launchScreen(users.member, "ReportHarvest");
    await pressControl("Jährling", "radio");
    expect(screen.getByRole("img", { name: "Abschussampel: gelb" })).toBeVisible();
    failReads();
    await pressControl("Meldung senden");
    expect(screen.getByText(/^Gemeldet/)).toBeVisible();

    await terminateApp();
    await launchApp({ url: `${SERVER_URL}/more/harvest/free` });
    expect(screen.getByRole("img", { name: "Abschussampel: rot" })).toBeVisible();
    expect(screen.getByText(/10 von 10/)).toBeVisible();
  });
});

test("two topic switches that are flipped before the first response are both stored", async () => {
  push.setTopics = serverPushGateway.setTopics;
  await launchScreen(users.member, "Settings");
  delayRequests();
  await pressControl(/^Neue Beiträge/, "switch");
  await pressControl(/^Wildbret/, "switch");
  await advanceTime(4 * LATENCY_MS);
  expect(screen.getByRole("switch", { name: /^Neue Beiträge/ })).not.toBeChecked();
  expect(screen.getByRole("switch", { name: /^Wildbret/ })).toBeChecked();
  expect(api.database.users.get(users.member.id).pushOptIns).toEqual(["documents", "venison"]);
});

test("loading the next page does not cancel the refetch of the first", async () => {
  const createPost = (title) => api.callRoute(users.admin, newsRoutes.create, { body: { title } });
  for (let index = 0; index < LIMITS.pageSize; index++) createPost("Älterer Beitrag");
  await launchScreen(users.member, "More");
  createPost("Weg gesperrt");
  delayRequests();
  await pressControl("Aktuelles", "tab");
  await pressControl(i18n.t("common.loadMore"));
  await advanceTime(2 * LATENCY_MS);
  expect(screen.getByText("Weg gesperrt")).toBeVisible();
});

test("one unreachable route does not cause a refresh loop", async () => {
  let failureCount = 0;
  device.interceptRequest = async ({ url }) => {
    if (!url.endsWith("/contacts")) return sleep(100);
    failureCount += 1;
    throw new Error("Network Error");
  };
  await launchScreen(users.member, "Contacts");
  await advanceTime(3_000);
  expect(failureCount).toBeLessThan(5);
});

describe("a late GPS fix", () => {
  const POSITION = { lat: 52.951, lng: 10.201 };

  test("does not overwrite a place that was picked on the map", async () => {
    await launchScreen(users.admin, "FacilityEditor");
    await pressControl("Mein Standort");
    await pressControl("Auf der Karte");
    await tapSketchMapCentre();
    await pressControl(/übernehmen/i);
    await emitGpsFix(POSITION);
    expect(screen.getByText(/52\.\d{5}, 10\.\d{5}/)).not.toHaveTextContent(/52\.95100, 10\.20100/);
  });

  test("does not replace a facility form that was opened meanwhile", async () => {
    await launchApp({ user: users.admin });
    await pressControl("Karte", "tab");
    await pressControl("Karte bearbeiten");
    await pressControl("Einrichtung an meinem Standort");
    await pressControl(i18n.t("facilities.title"));
    await pressControl(/Moorkanzel/);
    await pressControl("Bearbeiten");
    await enterText("Name", "Alte Moorkanzel");
    await emitGpsFix(POSITION);
    expect(screen.getByDisplayValue("Alte Moorkanzel")).toBeVisible();
  });
});
