import { eventDays } from "@waidkreis/contracts/rules/event-days";
import { shiftDay } from "@waidkreis/contracts/rules/time";
import ical, { type ICalEventData } from "ical-generator";
import type { GroupRow } from "../../infrastructure/schema/accounts";
import type { EventRow } from "../../infrastructure/schema/events";

const prodId = { company: "Waidkreis", product: "Waidkreis", language: "DE" };
const REFRESH_SECONDS = 3_600;

/** Times go out in UTC and whole days as bare dates, so no reader needs a time zone definition. */
function entryOf(event: EventRow, timeZone: string): ICalEventData {
  const { first, last } = eventDays(event, timeZone);
  return {
    id: event.id,
    sequence: event.revision,
    stamp: new Date(event.updatedAt),
    allDay: event.allDay,
    start: new Date(event.allDay ? first : event.start),
    end: new Date(event.allDay ? shiftDay(last, 1) : event.end),
    summary: event.title,
    location: event.place || null,
    description: event.description || null,
  };
}

/** It has no calendar name, which would make Outlook open it as a calendar of its own. */
export function singleEventFile(event: EventRow, timeZone: string): string {
  return ical({ prodId, events: [entryOf(event, timeZone)] }).toString();
}

export function feedFile({ name, timeZone }: GroupRow, events: EventRow[]): string {
  return ical({
    prodId,
    // The library escapes the texts of events, but writes the calendar's name as it is.
    name: name.replace(/\s+/g, " "),
    ttl: REFRESH_SECONDS,
    events: events.map((event) => entryOf(event, timeZone)),
  }).toString();
}
