import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { RADIUS, SPACE, type ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon } from "./icon";
import { Column, Row } from "./layout";

const TONES = {
  neutral: { fill: "sand", ink: "quiet", icon: "information-outline" },
  good: { fill: "goodSoft", ink: "good", icon: "check-circle-outline" },
  warning: { fill: "warningSoft", ink: "warning", icon: "alert-outline" },
  danger: { fill: "dangerSoft", ink: "danger", icon: "alert-octagon-outline" },
} satisfies Record<string, { fill: ColorName; ink: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in a few words, with shape and colour. */
export function StatusTag({ text, tone = "neutral", icon }: Props): ReactNode {
  const colors = useColors();
  const look = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[look.fill] }]}>
      <Icon name={icon ?? look.icon} color={look.ink} size={16} />
      <AppText variant="smallStrong" color={look.ink}>
        {text}
      </AppText>
    </Row>
  );
}

/** A strip with a hint, a warning or a failure. Its children, usually a button, follow the text. */
export function Note({
  text,
  title,
  tone = "neutral",
  icon,
  children,
}: Props & { title?: string; children?: ReactNode }): ReactNode {
  const look = TONES[tone];
  return (
    <Card fill={look.fill} role={tone === "danger" ? "alert" : undefined}>
      <Row align="flex-start">
        <Icon name={icon ?? look.icon} color={look.ink} size={22} />
        <Column gap="xs" grow>
          {title ? <AppText variant="strong">{title}</AppText> : null}
          <AppText>{text}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
  },
});
