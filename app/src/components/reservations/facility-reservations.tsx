import { dayOf } from "@waidkreis/contracts/rules/time";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useReservationsOn } from "../../hooks/reservations/use-reservations";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Loaded } from "../common/loaded";
import { Section } from "../common/section";
import { DayStepper } from "./day-stepper";
import { StandDay } from "./stand-day";

/** A facility's reservations of today, or of any day chosen. */
export function FacilityReservations({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const now = useNow();
  const [day = dayOf(now, timeZone), setDay] = useState<string>();
  const read = useReservationsOn(day);
  return (
    <Section title={t("reservations.title")}>
      <Card>
        <DayStepper day={day} onChange={setDay} />
        <Loaded read={{ ...read, data: read.data?.filter((held) => held.facilityId === facility.id) }}>
          {(taken) => (
            <>
              <StandDay stand={facility} day={day} taken={taken} now={now} />
              {taken.length === 0 && <AppText color="muted">{t("reservations.noneThatDay")}</AppText>}
            </>
          )}
        </Loaded>
      </Card>
    </Section>
  );
}
