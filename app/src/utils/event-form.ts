import { endsAfterStart, eventDays, spanOfDays } from "@waidkreis/contracts/rules/event-days";
import { clockOf, dayOf, instantAt, shiftDay, type Span } from "@waidkreis/contracts/rules/time";
import { clock, day } from "@waidkreis/contracts/schemas/common";
import { newEvent, type GroupEvent, type NewEvent } from "@waidkreis/contracts/schemas/events";
import * as z from "zod";

const fields = newEvent.omit({ id: true, start: true, end: true }).extend({
  firstDay: day,
  /** Empty unless the event lasts several days. */
  lastDay: z.string().refine((typed) => !typed || day.safeParse(typed).success, "date"),
  startClock: z.string(),
  endClock: z.string(),
});

export type EventValues = z.input<typeof fields>;

/** An end at or before the start, with no last day, is on the next day. */
export function endsNextDay({ lastDay, startClock = "", endClock = "" }: Partial<EventValues>): boolean {
  return !lastDay && [startClock, endClock].every((typed) => clock.safeParse(typed).success) && endClock <= startClock;
}

function endDayOf(values: EventValues): string {
  return values.lastDay || shiftDay(values.firstDay, !values.allDay && endsNextDay(values) ? 1 : 0);
}

function spanOf(values: EventValues, timeZone: string): Span {
  const [first, last] = [values.firstDay, endDayOf(values)];
  if (values.allDay) return spanOfDays({ first, last }, timeZone);
  return { start: instantAt(first, values.startClock, timeZone), end: instantAt(last, values.endClock, timeZone) };
}

/** Turns the days and clock times that people enter into the request's instants. */
export function eventFormSchema(timeZone: string): z.ZodType<NewEvent, EventValues> {
  return fields
    .superRefine((values, context) => {
      for (const name of values.allDay ? [] : (["startClock", "endClock"] as const)) {
        const message = values[name] ? "time" : "required";
        if (!clock.safeParse(values[name]).success) context.addIssue({ code: "custom", path: [name], message });
      }
    })
    .transform((values, context) => {
      const { firstDay, lastDay, startClock, endClock, ...rest } = values;
      const span = spanOf(values, timeZone);
      if (!endsAfterStart({ ...span, allDay: false })) {
        const path = [endDayOf(values) < firstDay ? "lastDay" : "endClock"];
        context.addIssue({ code: "custom", path, message: "endBeforeStart" });
      }
      return { ...rest, ...span };
    });
}

export function blankEventValues(firstDay: string): EventValues {
  const texts = { title: "", kind: "", place: "", description: "" };
  return { ...texts, allDay: false, firstDay, lastDay: "", startClock: "", endClock: "" };
}

export function valuesOfEvent(event: GroupEvent, timeZone: string): EventValues {
  const { title, kind, place, description, allDay, start, end } = event;
  const { first, last } = eventDays(event, timeZone);
  const values = {
    ...blankEventValues(first),
    ...{ title, kind, place, description, allDay },
    ...(!allDay && { startClock: clockOf(start, timeZone), endClock: clockOf(end, timeZone) }),
  };
  const lastDay = allDay ? last : dayOf(end, timeZone);
  return endDayOf(values) === lastDay ? values : { ...values, lastDay };
}
