import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { AppText } from "./app-text";
import { Column, Row } from "./layout";

interface Props {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row wrap justify="space-between">
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACE.sm } });
