import { moonAt, SUN_EVENTS, sunOn } from "@waidkreis/contracts/rules/sky";
import { instantAt } from "@waidkreis/contracts/rules/time";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { FactsCard } from "../common/facts-card";

export function SkyCard({ day, place }: { day: string; place: Point }): ReactNode {
  const { t } = useTranslation();
  const { time, timeZone } = useFormat();
  const sun = sunOn(day, place, timeZone);
  const { phase, percent } = moonAt(instantAt(day, "21:00", timeZone));
  const sunFacts = SUN_EVENTS.map((event) => ({
    label: t(`reservations.sky.${event}`),
    value: sun[event] && time(sun[event]),
  }));
  const moon = t("reservations.sky.lit", { phase: t(`reservations.sky.phases.${phase}`), percent });
  return <FactsCard facts={[...sunFacts, { label: t("reservations.sky.moon"), value: moon, wide: true }]} />;
}
