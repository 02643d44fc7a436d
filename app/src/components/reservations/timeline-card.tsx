import type { Concern } from "@waidkreis/contracts/rules/stand-condition";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Row } from "../common/layout";
import { Touchable } from "../common/touchable";
import { FacilityTags } from "../facility/facility-tags";
import { StandDay } from "./stand-day";

/** A stand's row in the timeline. Its name opens the reservation form, or the detail if it cannot be reserved. */
export function TimelineCard({
  concerns,
  ...props
}: ComponentProps<typeof StandDay> & { concerns: Concern[] }): ReactNode {
  const { open } = useNavigate();
  const { today } = useFormat();
  const { stand, day } = props;

  function openStand(): void {
    if (stand.closed || day < today()) open("Facility", { id: stand.id });
    else open("Reserve", { facilityId: stand.id, day });
  }

  return (
    <Card gap="none" style={styles.card}>
      <Touchable onPress={openStand} style={styles.header}>
        <Row>
          <Row wrap grow gap="xs" justify="space-between">
            <AppText variant="strong">{stand.name}</AppText>
            <FacilityTags concerns={concerns} />
          </Row>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Touchable>
      <StandDay {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 0 }, header: { paddingVertical: SPACE.sm } });
