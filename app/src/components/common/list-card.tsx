import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import type { PressAction } from "../../hooks/common/use-press";
import { AppText } from "./app-text";
import { Card } from "./card";
import { NumberBadge } from "./number-badge";
import { Icon } from "./icon";
import { Column } from "./layout";

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** In place of the chevron. A button belongs here only if the card itself is none. */
  trailing?: ReactNode;
  count?: number;
  onPress?: PressAction;
  /** Further lines, such as a status tag. */
  children?: ReactNode;
}

export function ListCard({ title, subtitle, icon, leading, trailing, count, onPress, children }: Props): ReactNode {
  return (
    <Card onPress={onPress} gap="md" style={styles.card}>
      {leading ?? (icon && <Icon name={icon} color="primary" />)}
      <Column gap="xs" align="flex-start" grow>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? <AppText variant="small">{subtitle}</AppText> : null}
        {children}
      </Column>
      <NumberBadge count={count} />
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: "row", alignItems: "center", minHeight: 56 } });
