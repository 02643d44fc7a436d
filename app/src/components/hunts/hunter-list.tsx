import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { useSeatingWords } from "../../hooks/hunts/use-seating-words";
import { ANOTHER_GUEST, ATTENDANCE, onStand, type Hunter, type Seating } from "../../utils/hunts/seating";
import { Button } from "../common/button";
import { ListCard } from "../common/list-card";
import { Section } from "../common/section";
import { StatusTag } from "../common/status";
import type { SeatQuestion } from "./seat-dialogs";

/** Everyone by their reply, each with their stand. */
export function HunterList({
  stands,
  hunters,
  rivals,
  onAsk,
}: Seating & { onAsk(question: SeatQuestion): void }): ReactNode {
  const { t } = useTranslation();
  const words = useSeatingWords();

  function card(hunter: Hunter): ReactNode {
    const stand = stands.find(({ id }) => id === hunter.facilityId);
    const rival = stand && onStand(rivals, stand.id);
    return (
      <ListCard
        key={hunter.key}
        icon={hunter.isGuest ? "account-plus-outline" : "account-outline"}
        title={words.hunter(hunter)}
        subtitle={stand ? undefined : t("hunts.noStand")}
        onPress={() => onAsk({ hunter })}
      >
        {stand && <StatusTag tone="good" icon={ICON_BY_FACILITY_TYPE[stand.type]} text={stand.name} />}
        {stand && hunter.attendance === "no" && <StatusTag tone="warning" text={t("hunts.seatedButAbsent")} />}
        {rival && <StatusTag tone="danger" text={words.rival(rival)} />}
      </ListCard>
    );
  }

  return (
    <>
      {ATTENDANCE.map((attendance) => {
        const these = hunters.filter((hunter) => hunter.attendance === attendance);
        return these.length === 0 ? null : (
          <Section key={attendance} title={t(`hunts.attendance.${attendance}`)}>
            {these.map(card)}
          </Section>
        );
      })}
      <Button
        look="secondary"
        icon="account-plus-outline"
        label={t("hunts.anotherGuest")}
        onPress={() => onAsk({ hunter: ANOTHER_GUEST })}
      />
    </>
  );
}
