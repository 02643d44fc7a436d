import { sitsOn, type Sit } from "@waidkreis/contracts/rules/sits";
import { spokenSlotOf, type SpokenSlot } from "@waidkreis/contracts/rules/slots";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import type { AppForm } from "../../hooks/form/use-app-form";
import { Chips } from "../common/chips";

interface Props {
  form: AppForm<SpokenSlot>;
  place: Point;
  /** Undefined while the typed date is not one. */
  day: string | undefined;
}

/** Fills in the hours of a sit. Until they are changed by hand, they follow the sun to whichever day is chosen. */
export function SitChips({ form, place, day }: Props): ReactNode {
  const { t } = useTranslation();
  const { time, timeZone } = useFormat();
  const now = useNow();
  const { from, until } = useWatch({ control: form.control });
  const sits = day ? sitsOn(day, { place, timeZone, now }) : [];
  const sitsBefore = useRef(sits);
  const filledIn = (among: Sit[]): Sit["name"] | undefined =>
    among.find((sit) => time(sit.start) === from && time(sit.end) === until)?.name;

  function choose(name: Sit["name"] | undefined): void {
    const sit = sits.find((one) => one.name === name);
    if (sit) form.reset(spokenSlotOf(sit, timeZone));
  }

  const followSun = useEffectEvent(() => {
    choose(filledIn(sitsBefore.current));
    if (sits.length > 0) sitsBefore.current = sits;
  });
  useEffect(() => followSun(), [day]);

  if (sits.length === 0) return null;
  const options = sits.map(({ name }) => ({ value: name, label: t(`reservations.sits.${name}`) }));
  return <Chips label={t("reservations.sit")} options={options} value={filledIn(sits)} onChange={choose} />;
}
