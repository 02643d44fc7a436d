import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Card } from "../common/card";
import { Row } from "../common/layout";

interface Props {
  /** Names what the buttons decide on. */
  label: string;
  buttons: ReactNode;
  children: ReactNode;
}

/** A card with an admin's choices below it. */
export function DecisionCard({ label, buttons, children }: Props): ReactNode {
  return (
    <Card padding="none" gap="none" role="group" aria-label={label}>
      {children}
      <Row wrap style={styles.buttons}>
        {buttons}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md } });
