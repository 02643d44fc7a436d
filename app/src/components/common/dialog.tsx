import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useTapHandler } from "../../hooks/common/use-tap-handler";
import { useScreenFocused } from "../../hooks/routing/use-screen-focused";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { KeyboardClear } from "./keyboard";
import { Row } from "./layout";
import { ModalPortal } from "./modal-portal";
import { SafeAreaView } from "react-native-safe-area-context";

interface Props {
  title: string;
  onClose(): void;
  /** Buttons with `grow`. */
  buttons?: ReactNode;
  /** For content that gains from a desk's width, such as a map. */
  wide?: boolean;
  /** Set to false for content that handles drags. On iOS an enclosing scroll view cancels them. */
  scrollable?: boolean;
  children?: ReactNode;
}

/** Shows while it is rendered. Its children render outside the screen, so hooks that need one belong in the caller. */
export function Dialog({ title, onClose, buttons, wide, scrollable = true, children }: Props): ReactNode {
  const colors = useColors();
  const focused = useScreenFocused();
  const handleScrimTap = useTapHandler(onClose);
  if (!focused) return null;
  return (
    <ModalPortal>
      <SafeAreaView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={handleScrimTap} style={StyleSheet.absoluteFill} />
        <KeyboardClear style={styles.frame}>
          <Panel title={title} onClose={onClose} wide={wide}>
            {scrollable ? (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.shrink]}>{children}</View>
            )}
            {buttons ? (
              <Row wrap style={styles.buttons}>
                {buttons}
              </Row>
            ) : null}
          </Panel>
        </KeyboardClear>
      </SafeAreaView>
    </ModalPortal>
  );
}

function Panel({ title, onClose, wide, children }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const panel = useRef<View>(null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (Platform.OS !== "web") {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }
    const element = panel.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    if (!element.contains(opener)) element.focus();
    element.addEventListener("keyup", ({ key }) => key === "Escape" && close());
    return () => {
      // A dialog that replaces this one may already have focused its input.
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, []);

  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      style={[styles.panel, wide && styles.wide, { backgroundColor: colors.card }]}
    >
      <Row align="flex-start" style={styles.heading}>
        <AppText variant="heading" role="heading" grow style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  frame: { flex: 1, alignItems: "center", justifyContent: "center", margin: SPACE.sm, pointerEvents: "box-none" },
  panel: { width: "100%", maxWidth: 460, outlineStyle: "solid", flexShrink: 1, borderRadius: RADIUS, outlineWidth: 0 },
  wide: { maxWidth: 900 },
  heading: { padding: SPACE.xs, paddingLeft: SPACE.lg },
  title: { paddingVertical: SPACE.md },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  buttons: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
