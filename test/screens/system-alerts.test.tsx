import { act, screen } from "@testing-library/react-native";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { api, ids, launchApp, launchScreen, push, terminateApp, users } from "./support/app-harness";
import { device } from "./support/device";
import { flushUpdates, pressControl, pressNotification } from "./support/user-actions";

/** Publishes a document one second after the previous one, and returns the member's notice of it. */
function publishDocument(title) {
  jest.setSystemTime(Date.now() + 1000);
  api.callRoute(users.admin, documentRoutes.create, { body: { title, fileKey: ids.pdf } });
  return api.database.notices.list().at(-1);
}

async function runBackgroundTask() {
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
}

async function deliverPush(notice) {
  await act(async () => push.send(notice));
  await flushUpdates();
}

const listNotificationBodies = () => device.notifications.map(({ request }) => request.content.body);

beforeEach(() => api.database.notices.deleteWhere(() => true));

describe("while the app is closed", () => {
  beforeEach(async () => {
    await launchApp({ user: users.member });
    await terminateApp();
  });

  test("the background task shows each notice once", async () => {
    publishDocument("Satzung");
    await runBackgroundTask();
    publishDocument("Protokoll");
    await runBackgroundTask();
    expect(listNotificationBodies()).toEqual(["Satzung", "Protokoll"]);
  });

  test("the background task skips read notices and those over the daily cap", async () => {
    const notices = ["Blatt 1", "Blatt 2", "Blatt 3", "Blatt 4"].map(publishDocument);
    notices[1].read = true;
    await runBackgroundTask();
    expect(listNotificationBodies()).toEqual(["Blatt 1", "Blatt 3"]);
  });

  test("a pressed notification opens its document from a cold start", async () => {
    publishDocument("Satzung");
    await runBackgroundTask();
    device.lastNotificationResponse = { notification: device.notifications[0] };
    await launchApp();
    expect(screen.getByRole("heading", { name: "Satzung" })).toBeVisible();
    expect(device.lastNotificationResponse).toBeNull();
  });
});

describe("while the app is running", () => {
  beforeEach(() => launchScreen(users.member, "Settings"));

  test("a pressed notification opens its document", async () => {
    publishDocument("Satzung");
    await runBackgroundTask();
    await pressNotification(device.notifications[0]);
    expect(screen.getByRole("heading", { name: "Satzung" })).toBeVisible();
  });

  test("a pressed banner opens its document", async () => {
    await deliverPush(publishDocument("Satzung"));
    await pressControl("Satzung");
    expect(screen.getByRole("heading", { name: "Satzung" })).toBeVisible();
  });

  test("the background task skips a notice that was shown as a banner", async () => {
    await deliverPush(publishDocument("Satzung"));
    publishDocument("Protokoll");
    await runBackgroundTask();
    expect(listNotificationBodies()).toEqual(["Protokoll"]);
  });

  test("after signing out, no notification remains or appears", async () => {
    publishDocument("Satzung");
    await runBackgroundTask();
    await pressControl("Abmelden");
    await pressControl("Abmelden");
    publishDocument("Protokoll");
    await runBackgroundTask();
    expect(listNotificationBodies()).toEqual([]);
  });
});

test("the device's push token is registered", async () => {
  device.pushToken = "a1b2";
  await launchApp({ user: users.member });
  expect(push.recorded.tokens).toEqual(["a1b2"]);
});

test("a device without a push token still registers the background task", async () => {
  await launchApp({ user: users.member });
  expect([...device.backgroundTaskOptions.values()]).toEqual([{ minimumInterval: 15 }]);
  expect(push.recorded.tokens).toEqual([]);
});
