import { isOver } from "@waidkreis/contracts/rules/slots";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useUser } from "../../hooks/session/use-user";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Column, Row } from "../common/layout";
import { CancelButton } from "./cancel-button";
import { DayBar } from "./day-bar";

interface Props {
  stand: Facility;
  day: string;
  taken: Reservation[];
  now: number;
}

/** One stand on one day, drawn and in words. */
export function StandDay(props: Props): ReactNode {
  const { t } = useTranslation();
  const words = useReservationWords();
  const user = useUser();
  return (
    <Column gap="sm">
      <DayBar {...props} />
      {props.taken.map((held) => (
        <Row key={held.id} gap="none" wrap justify="space-between">
          <AppText>
            <AppText variant="strong">{words.hours(held, props.day)}</AppText>
            {` · ${dotted(words.holder(held), held.eventId && t("hunts.drivenHunt"))}`}
          </AppText>
          {held.userId === user.id && !isOver(held, props.now) && <CancelButton held={held} />}
        </Row>
      ))}
    </Column>
  );
}
