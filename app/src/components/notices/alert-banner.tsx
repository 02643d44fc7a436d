import type { Notice } from "@waidkreis/contracts/schemas/notices";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, TARGET } from "../../constants/theme";
import { NOTICE_KINDS } from "../../hooks/notices/notice-kinds";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { IconButton } from "../common/icon-button";
import { Column } from "../common/layout";
import { Touchable } from "../common/touchable";

/** The way back and the bell stay within reach. */
const BELOW_HEADER = TARGET + SPACE.lg;

interface Props {
  notice: Notice;
  onDismiss(): void;
}

export function AlertBanner({ notice: { kind, targetId, title }, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { top } = useSafeAreaInsets();
  const headline = t(`notices.kinds.${kind}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${headline}: ${title}`);
  }, [headline, title]);

  function open(): void {
    onDismiss();
    NOTICE_KINDS[kind].open(navigate, targetId);
  }

  return (
    <View style={[styles.place, { top: top + BELOW_HEADER }]}>
      <Card role="status" fill="remark" gap="none" padding="xs" style={styles.banner}>
        <Touchable onPress={open} style={styles.words}>
          <Icon name={NOTICE_KINDS[kind].icon} color="white" size={28} />
          <Column gap="none" grow>
            <AppText variant="label" color="white">
              {headline}
            </AppText>
            <AppText variant="strong" color="white" numberOfLines={2}>
              {title}
            </AppText>
          </Column>
        </Touchable>
        <IconButton icon="close" color="white" label={t("notices.dismiss")} onPress={onDismiss} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: SPACE.sm, right: SPACE.sm, alignItems: "center", pointerEvents: "box-none" },
  banner: { width: "100%", maxWidth: 560, flexDirection: "row", alignItems: "center" },
  words: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.sm },
});
