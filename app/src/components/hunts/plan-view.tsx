import type { MarkedSeat } from "@waidkreis/contracts/rules/hunt-plan";
import { isNearby, neighboursOf } from "@waidkreis/contracts/rules/neighbours";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Chips } from "../common/chips";
import { Section } from "../common/section";
import { StatusTag } from "../common/status";
import { PlanMap } from "./plan-map";
import { SeatCard } from "./seat-card";

/** Leads with the viewer's own stand and its neighbours. A host can switch to each of their guests. */
export function PlanView({ title, seats }: { title: string; seats: MarkedSeat[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReservationWords();
  const user = useUser();
  const [chosenId, setChosenId] = useState<string>();
  const own = seats.filter((seat) => seat.userId === user.id);
  const focus = own.find(({ id }) => id === chosenId) ?? own.find((seat) => !seat.guestName) ?? own[0];
  const focusId = focus?.id;
  const neighbours = focus
    ? neighboursOf(
        focus,
        seats.filter((seat) => seat !== focus),
      )
    : [];
  const rest = seats.filter(({ id }) => id !== focusId && !neighbours.some((neighbour) => neighbour.id === id));
  return (
    <>
      {own.length > 1 && (
        <Chips
          label={t("hunts.whoseStand")}
          options={own.map((seat) => ({ value: seat.id, label: seat.guestName ?? t("hunts.yourStand") }))}
          value={focusId}
          onChange={setChosenId}
        />
      )}
      <Card fill="sand" gap="xs" padding="lg">
        {focus && <AppText variant="label">{focus.guestName ? t("hunts.guestStand") : t("hunts.yourStand")}</AppText>}
        <AppText variant="title">{focus ? focus.facilityName : title}</AppText>
        <AppText>{seats[0] && format.span(seats[0])}</AppText>
        <AppText variant="small">{focus ? title : t("hunts.notSeated")}</AppText>
      </Card>
      <PlanMap seats={seats} focus={focus} frame={focus ? [focus, ...neighbours] : seats} />
      {neighbours.length > 0 && (
        <Section title={t("hunts.neighbours")}>
          {neighbours.map((seat) => (
            <SeatCard key={seat.id} seat={seat}>
              <StatusTag
                tone={isNearby(seat) ? "warning" : "neutral"}
                icon={isNearby(seat) ? undefined : "compass-outline"}
                text={words.distance(seat)}
              />
            </SeatCard>
          ))}
          <AppText variant="small">{t("hunts.briefing")}</AppText>
        </Section>
      )}
      {rest.length > 0 && (
        <Section title={t(focus ? "hunts.otherStands" : "hunts.allStands")}>
          {rest.map((seat) => (
            <SeatCard key={seat.id} seat={seat} />
          ))}
        </Section>
      )}
    </>
  );
}
