import { eventDays } from "@waidkreis/contracts/rules/event-days";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import { useMemo, useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { MonthGrid } from "../../components/common/month-grid";
import { headedRows, type EventRow } from "../../utils/event-rows";
import { useFormat } from "../common/use-format";

/** The month view: its grid, and under it the events of the month or of the tapped day. */
export function useMonth(events: GroupEvent[] | undefined): {
  grid: ComponentProps<typeof MonthGrid>;
  rows: EventRow[];
} {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ month, day }, show] = useState<{ month: string; day?: string }>({ month: format.today().slice(0, 7) });
  const dated = useMemo(
    () => events?.map((event) => ({ event, ...eventDays(event, format.timeZone) })) ?? [],
    [events, format],
  );

  function between(from: string, to: string): GroupEvent[] {
    return dated.filter(({ first, last }) => first <= to && last >= from).map(({ event }) => event);
  }

  const heading = day
    ? format.dayAs(day, { weekday: "long", day: "numeric", month: "long" })
    : t("events.inMonth", { month: format.dayAs(`${month}-01`, { month: "long" }) });

  return {
    rows: headedRows(between(day ?? `${month}-01`, day ?? `${month}-31`), () => heading),
    grid: {
      month,
      selected: day,
      onMonth: (other) => show({ month: other }),
      onSelect: (tapped) => show({ month, day: tapped === day ? undefined : tapped }),
      noteOf: (date) =>
        between(date, date)
          .map(({ title }) => title)
          .join(", "),
    },
  };
}
