import { eventDays } from "@waidkreis/contracts/rules/event-days";
import { DAY_MS, millis } from "@waidkreis/contracts/rules/time";
import { EVENT_KINDS, type EventKind, type GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { TFunction } from "i18next";
import type { IconName } from "../constants/icons";
import { dotted, type Format } from "./format";

const KIND_ICONS: Record<EventKind, IconName> = {
  generalMeeting: "account-group-outline",
  drivenHunt: "bugle",
  shootingDay: "bullseye",
  anniversary: "medal-outline",
  ball: "dance-ballroom",
};

export function kindLook(kind: string, t: TFunction): { label: string; icon: IconName } {
  const known = EVENT_KINDS.find((code) => code === kind);
  return known
    ? { label: t(`events.kinds.${known}`), icon: KIND_ICONS[known] }
    : { label: kind, icon: "calendar-blank-outline" };
}

export function whenOf(event: GroupEvent, format: Format, t: TFunction): string {
  const { start, end, allDay } = event;
  // An evening that runs past midnight is still that evening.
  if (!allDay)
    return millis(end) - millis(start) < DAY_MS
      ? `${format.dayAndTime(start)}–${format.time(end)}`
      : format.span(event);
  const { first, last } = eventDays(event, format.timeZone);
  return first === last ? dotted(format.day(first), t("events.allDay")) : `${format.day(first)} – ${format.day(last)}`;
}

/** "7 Zusagen · 2 Gäste" */
export function turnoutOf({ replies }: GroupEvent, t: TFunction): string {
  return dotted(
    t("events.count.yes", { count: replies.yes }),
    replies.guests > 0 && t("events.count.guests", { count: replies.guests }),
  );
}
