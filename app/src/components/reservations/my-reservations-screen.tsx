import { isOver, isRunning } from "@waidkreis/contracts/rules/slots";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useGroupReservations } from "../../hooks/reservations/use-reservations";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { ListScreen } from "../common/list-screen";
import { StatusTag } from "../common/status";
import { CancelButton } from "./cancel-button";

function OwnReservation({ held, now }: { held: Reservation; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { open } = useNavigate();
  const { eventId, guestName } = held;
  return (
    <Card gap="none" padding="none">
      <ListCard
        icon={ICON_BY_FACILITY_TYPE.hide}
        title={held.facilityName}
        onPress={() => (eventId ? open("HuntPlan", { id: eventId }) : open("Facility", { id: held.facilityId }))}
      >
        <AppText>{format.span(held)}</AppText>
        {isRunning(held, now) && <StatusTag tone="good" icon="binoculars" text={t("reservations.running")} />}
        {eventId && (
          <StatusTag
            icon="account-group"
            text={guestName ? t("hunts.forGuest", { guestName }) : t("hunts.drivenHunt")}
          />
        )}
      </ListCard>
      <Row justify="flex-end" style={[styles.action, { borderColor: colors.hairline }]}>
        <CancelButton key={held.id} held={held} />
      </Row>
    </Card>
  );
}

export function MyReservationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();
  const now = useNow();
  const read = useGroupReservations();
  return (
    <ListScreen
      title={t("reservations.mine.title")}
      read={{ ...read, data: read.data?.filter((held) => held.userId === user.id && !isOver(held, now)) }}
      renderItem={(held) => <OwnReservation held={held} now={now} />}
      empty={
        <EmptyState
          icon={ICON_BY_FACILITY_TYPE.hide}
          title={t("reservations.mine.empty")}
          text={t("reservations.mine.emptyText")}
        />
      }
      footer={
        <Button icon="chart-timeline" label={t("reservations.findStand")} onPress={() => open("StandTimeline")} />
      }
    />
  );
}

const styles = StyleSheet.create({ action: { borderTopWidth: 1, padding: SPACE.xs } });
