import { useAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { remarkAtom } from "../../atoms/feedback-atoms";
import { RADIUS, SPACE, TARGET } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";
import { Row } from "./layout";

/** The snackbar. It lies above a screen's footer and lets taps through, so it never blocks a button. */
export function RemarkBar(): ReactNode {
  const colors = useColors();
  const [remark, setRemark] = useAtom(remarkAtom);

  useEffect(() => {
    if (!remark) return;
    AccessibilityInfo.announceForAccessibility(remark.text);
    const timer = setTimeout(() => setRemark(null), remark.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [remark, setRemark]);

  if (!remark) return null;
  const { text, failed, action } = remark;

  function act(): void {
    setRemark(null);
    action?.onPress();
  }

  return (
    <View style={styles.place}>
      <Row
        role={failed ? "alert" : "status"}
        style={[styles.bar, { backgroundColor: failed ? colors.remarkFailed : colors.remark }]}
      >
        <Row grow style={styles.words}>
          <Icon name={failed ? "alert-octagon-outline" : "information-outline"} color="white" size={22} />
          <AppText color="white" grow>
            {text}
          </AppText>
        </Row>
        {action && <Button look="secondary" label={action.label} onPress={act} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: 560,
    minHeight: TARGET,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    pointerEvents: "box-none",
  },
  words: { pointerEvents: "none" },
});
