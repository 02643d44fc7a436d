import type { Concern } from "@waidkreis/contracts/rules/stand-condition";
import type { FacilityType } from "@waidkreis/contracts/schemas/facilities";
import type { IconName } from "./icons";
import type { ColorName } from "./theme";

export const ICON_BY_FACILITY_TYPE: Record<FacilityType, IconName> = {
  hide: "tower-fire",
  bait: "corn",
  trap: "fence",
  camera: "cctv",
  other: "flag-variant",
};

export const FACILITY_COLORS: Record<FacilityType, ColorName> = {
  hide: "good",
  bait: "warning",
  trap: "quiet",
  camera: "muted",
  other: "quiet",
};

export const CONCERN_MARKS = {
  closed: { icon: "cancel", color: "danger" },
  defective: { icon: "hammer-wrench", color: "warning" },
  overdue: { icon: "clipboard-alert-outline", color: "warning" },
} as const satisfies Record<Concern, { icon: IconName; color: ColorName }>;
