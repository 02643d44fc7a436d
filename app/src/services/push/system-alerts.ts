import type { Notice } from "@waidkreis/contracts/schemas/notices";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

export type AlertSubject = Pick<Notice, "kind" | "targetId">;

const CHANNEL = "notices";
const TASK = "check-notices";
const SHORTEST_INTERVAL_MINUTES = 15;

/** Must run while the bundle loads: the system starts the task without rendering the app. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    check().then(
      () => Success,
      () => Failed,
    ),
  );
}

/** Asks for permission and starts the background check. Yields the device's push token, if the system has one. */
export async function enableSystemAlerts(channelName: string): Promise<string | undefined> {
  // Android asks the user only once there is a channel.
  if (Platform.OS === "android") {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: channelName, importance });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  // Android has none without Firebase.
  return (await Notifications.getDevicePushTokenAsync().catch(() => undefined))?.data;
}

export async function systemAlertsBlocked(): Promise<boolean> {
  return !(await Notifications.getPermissionsAsync()).granted;
}

export async function raiseSystemAlert({ id, kind, targetId, title }: Notice, headline: string): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: headline, body: title, sound: true, data: { kind, targetId } satisfies AlertSubject },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
}

export function clearSystemAlerts(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Reports the tap that started the app, and each later one, once. */
export function onSystemAlertTap(listener: (subject: AlertSubject) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as AlertSubject);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
