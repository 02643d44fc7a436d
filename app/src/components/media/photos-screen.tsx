import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { PALETTES, SPACE } from "../../constants/theme";
import { useShareAction } from "../../hooks/media/use-share-action";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useScreenFocused } from "../../hooks/routing/use-screen-focused";
import { AppText } from "../common/app-text";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";
import { ModalPortal } from "../common/modal-portal";
import { RemarkBar } from "../common/remark-bar";
import { ZoomablePicture } from "./zoomable-picture";

/** Photos over the whole window, starting at `id`. It is a screen, so that Back closes it. `keys` is comma-separated. */
export function PhotosScreen({ id, keys = id }: { id: string; keys?: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const focused = useScreenFocused();
  const [key, setKey] = useState(id);
  const share = useShareAction({ key, kind: "image", name: "" });
  const all = keys.split(",");
  const index = Math.max(0, all.indexOf(key));
  const title =
    all.length === 1 ? t("media.kinds.image") : t("media.photoOf", { number: index + 1, total: all.length });
  const turn = (step: number): void => setKey(all.at((index + step) % all.length) ?? key);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === "Escape") back();
    if (event.key === "ArrowLeft") turn(-1);
    if (event.key === "ArrowRight") turn(1);
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !focused) return;
    window.addEventListener("keydown", onKey);
    return () => window.removeEventListener("keydown", onKey);
  }, [focused]);

  if (!focused) return null;
  return (
    <ModalPortal>
      <StatusBar style="light" />
      <SafeAreaView role="main" accessibilityViewIsModal style={styles.window}>
        <Row style={styles.header}>
          <IconButton icon="close" label={t("common.close")} color="white" onPress={back} />
          <AppText variant="heading" role="heading" color="white" grow>
            {title}
          </AppText>
          <IconButton {...share} color="white" />
        </Row>
        <View style={styles.stage}>
          <ZoomablePicture key={key} of={key} label={title} onSwipe={turn} />
          {all.length > 1 && (
            <Row style={styles.turns}>
              <IconButton
                icon="chevron-left"
                label={t("media.previous")}
                color="white"
                fill="remark"
                onPress={() => turn(-1)}
              />
              <IconButton
                icon="chevron-right"
                label={t("media.next")}
                color="white"
                fill="remark"
                onPress={() => turn(1)}
              />
            </Row>
          )}
          <RemarkBar />
        </View>
      </SafeAreaView>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: PALETTES.dark.page },
  header: { padding: SPACE.xs },
  stage: { flex: 1 },
  turns: { position: "absolute", left: SPACE.lg, bottom: SPACE.lg },
});
