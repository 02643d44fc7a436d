import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { isOver } from "@waidkreis/contracts/rules/slots";
import { DAY_MS, dayOf, millis } from "@waidkreis/contracts/rules/time";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useList } from "../../hooks/data/use-read";
import { dotted } from "../../utils/format";
import { EventCard } from "./event-card";

export function NextEventBanner(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const now = useNow();
  const notOver = useList(eventRoutes.list).data?.filter((event) => !isOver(event, now)) ?? [];
  const daysTo = ({ start }: GroupEvent): number =>
    (millis(dayOf(start, timeZone)) - millis(dayOf(now, timeZone))) / DAY_MS;

  // One that began days ago and runs for weeks must not hide tomorrow's hunt.
  const event = notOver.find((candidate) => daysTo(candidate) >= 0) ?? notOver[0];
  if (!event) return null;
  const count = daysTo(event);
  const ahead = dotted(t("events.next"), count > 1 && t("events.inDays", { count }));
  return <EventCard event={event} caption={millis(event.start) > now ? ahead : t("events.running")} />;
}
