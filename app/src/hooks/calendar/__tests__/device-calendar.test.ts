import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { i18n } from "../../../i18n";
import { addToDeviceCalendar } from "../device-calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const event = { title: "Jubiläum", place: "Festwiese", start: "2027-04-02T22:00:00Z", end: "2027-04-04T22:00:00Z" };

async function handedOver(allDay, system = "18.2") {
  jest.clearAllMocks();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(system);
  await addToDeviceCalendar({ ...event, allDay }, "Europe/Berlin");
  return createEventInCalendarAsync.mock.calls[0][0];
}

test("a timed event goes to the system's dialog at its instants, without asking for access", async () => {
  expect(await handedOver(false)).toMatchObject({
    title: "Jubiläum",
    location: "Festwiese",
    startDate: new Date(event.start),
    endDate: new Date(event.end),
    timeZone: "Europe/Berlin",
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test("whole days are the group's days on the phone's own clock", async () => {
  const { allDay, startDate, endDate } = await handedOver(true);
  expect([allDay, startDate.getDate(), endDate.getDate()]).toEqual([true, 3, 4]);
});

test("iOS 16 needs access, and a refusal says where to grant it", async () => {
  await expect(handedOver(false, "16.7")).rejects.toThrow(i18n.t("events.calendarDenied"));
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
