import { eventDays } from "@waidkreis/contracts/rules/event-days";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { i18n } from "../../i18n";
import { WordedError } from "../../i18n/describe";

/** Opens the system's "new event" dialog, filled in. */
export async function addToDeviceCalendar(event: GroupEvent, timeZone: string): Promise<void> {
  const needsAccess = Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted)
    throw new WordedError(i18n.t("events.calendarDenied"));

  // Calendar apps read a whole day in UTC or in the phone's zone, and differ on whether a closing midnight counts.
  // Midday on the phone's clock is the same day to all of them.
  const { first, last } = eventDays(event, timeZone);
  const time = event.allDay
    ? { startDate: new Date(`${first}T12:00:00`), endDate: new Date(`${last}T13:00:00`) }
    : { startDate: new Date(event.start), endDate: new Date(event.end), timeZone };
  const { title, allDay, place: location, description: notes } = event;
  await createEventInCalendarAsync({ ...time, title, allDay, location, notes });
}
