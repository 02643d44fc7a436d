import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Column } from "./layout";

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  text?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" style={styles.state}>
      <Column align="center" justify="center" style={[styles.disc, { backgroundColor: colors.sand }]}>
        <Icon name={icon} color="quiet" size={36} />
      </Column>
      <AppText variant="heading" center>
        {title}
      </AppText>
      {text ? (
        <AppText color="muted" center>
          {text}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignSelf: "center", width: "100%", maxWidth: 420, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  disc: { width: 76, height: 76, borderRadius: 38 },
});
