import type { Advert, AdvertStatus } from "@waidkreis/contracts/schemas/adverts";
import type { Tone } from "../components/common/status";
import type { IconName } from "../constants/icons";
import type { Format } from "./format";

interface Standing {
  status: AdvertStatus | "approved";
  tone: Tone;
  icon?: IconName;
}

const LOOKS: Record<AdvertStatus, Omit<Standing, "status">> = {
  draft: { tone: "neutral", icon: "pencil-outline" },
  pending: { tone: "warning", icon: "timer-sand" },
  live: { tone: "good" },
  ended: { tone: "neutral", icon: "calendar-check-outline" },
  rejected: { tone: "danger" },
};

/** A live advert whose first day is still to come is called approved. */
export function standingOf({ status, startDate }: Advert, today: string): Standing {
  return { ...LOOKS[status], status: status === "live" && startDate > today ? "approved" : status };
}

export function periodOf({ startDate, endDate }: Advert, format: Format): string {
  return `${format.date(startDate)} – ${format.date(endDate)}`;
}
