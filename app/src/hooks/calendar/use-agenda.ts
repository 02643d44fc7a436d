import { eventDays } from "@waidkreis/contracts/rules/event-days";
import { isOver } from "@waidkreis/contracts/rules/slots";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import { useState } from "react";
import { headedRows, type EventRow } from "../../utils/event-rows";
import { useFormat } from "../common/use-format";
import { useNow } from "../common/use-now";

interface Agenda {
  rows: EventRow[];
  hasPast: boolean;
  showsPast: boolean;
  turn(): void;
}

/** The list view: what is not over yet, soonest first, or what is over, latest first. */
export function useAgenda(events: GroupEvent[] = []): Agenda {
  const format = useFormat();
  const now = useNow();
  const [wantsPast, setWantsPast] = useState(false);
  const past = events.filter((event) => isOver(event, now)).reverse();
  const hasPast = past.length > 0;
  const showsPast = wantsPast && hasPast;
  const rows = headedRows(showsPast ? past : events.filter((event) => !isOver(event, now)), (event) =>
    format.dayAs(eventDays(event, format.timeZone).first, { month: "long", year: "numeric" }),
  );
  return { rows, hasPast, showsPast, turn: () => setWantsPast(!showsPast) };
}
