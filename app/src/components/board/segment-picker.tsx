import { postKind, type PostKind } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { POST_ICONS } from "../../constants/board";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useDesk } from "../../hooks/common/use-desk";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Touchable } from "../common/touchable";

/** All seven stay in sight: a strip that scrolls sideways would hide half of them. */
export function SegmentPicker({ value, onChange }: { value: PostKind; onChange(kind: PostKind): void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const desk = useDesk();
  return (
    <Card role="radiogroup" aria-label={t("board.segments")} gap="none" padding="xs" style={styles.segments}>
      {postKind.options.map((kind) => {
        const chosen = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(kind)}
            style={[styles.segment, !desk && styles.fourAbreast, chosen && { backgroundColor: colors.primary }]}
          >
            <Icon name={POST_ICONS[kind]} color={chosen ? "onPrimary" : "primary"} />
            <AppText variant="smallStrong" color={chosen ? "onPrimary" : "ink"}>
              {t(`board.kinds.${kind}.segment`)}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", flexWrap: "wrap" },
  segment: { flexGrow: 1, alignItems: "center", maxWidth: "100%", minHeight: 56, padding: SPACE.xs },
  fourAbreast: { minWidth: "22%" },
});
