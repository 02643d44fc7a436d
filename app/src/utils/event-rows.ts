import type { GroupEvent } from "@waidkreis/contracts/schemas/events";

export interface EventRow {
  id: string;
  event: GroupEvent;
  /** Set on the first of the events that share it. */
  heading?: string;
}

export function headedRows(events: GroupEvent[], headingOf: (event: GroupEvent) => string): EventRow[] {
  const headings = events.map(headingOf);
  return events.map((event, index) => ({
    id: event.id,
    event,
    heading: headings[index] === headings[index - 1] ? undefined : headings[index],
  }));
}
