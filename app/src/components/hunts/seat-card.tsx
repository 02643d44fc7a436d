import type { MarkedSeat } from "@waidkreis/contracts/rules/hunt-plan";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Column } from "../common/layout";
import { ListCard } from "../common/list-card";

/** A hunter on a stand, with the mark that the stand has on the map and in print. */
export function SeatCard({ seat, children }: { seat: MarkedSeat; children?: ReactNode }): ReactNode {
  const colors = useColors();
  const words = useReservationWords();
  const { open } = useNavigate();
  const mark = (
    <Column align="center" justify="center" style={[styles.mark, { backgroundColor: colors.sand }]}>
      <AppText variant="strong" color="quiet" allowFontScaling={false}>
        {seat.mark}
      </AppText>
    </Column>
  );
  return (
    <ListCard
      leading={mark}
      title={words.holder(seat)}
      subtitle={seat.facilityName}
      onPress={() => open("Facility", { id: seat.facilityId })}
    >
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({ mark: { width: 44, height: 44, borderRadius: 22 } });
