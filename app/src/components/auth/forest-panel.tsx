import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import forestByDay from "../../assets/forest-day.webp";
import forestByNight from "../../assets/forest-night.webp";
import { SPACE } from "../../constants/theme";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Emblem } from "../common/emblem";
import { KeyboardScroll } from "../common/keyboard";
import { Row } from "../common/layout";
import { RemarkBar } from "../common/remark-bar";

export function ForestPanel({ children }: PropsWithChildren): ReactNode {
  const { dark } = useTheme();
  return (
    <View role="main" style={styles.fill}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={dark ? forestByNight : forestByDay} contentPosition="bottom" style={styles.fill} />
      </View>
      <SafeAreaView style={styles.fill}>
        {/* An absolutely positioned child ignores the safe area's padding, so RemarkBar needs this parent. */}
        <View style={styles.fill}>
          <KeyboardScroll contentContainerStyle={styles.content}>
            <Card fill="panel" padding="lg" gap="lg" style={styles.panel}>
              <Row wrap justify="center" gap="md">
                <Emblem size={56} />
                <AppText variant="figure" role="heading" maxFontSizeMultiplier={1.2}>
                  Waidkreis
                </AppText>
              </Row>
              {children}
            </Card>
          </KeyboardScroll>
          <RemarkBar />
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The room below keeps the raised hide in sight.
  content: { flexGrow: 1, justifyContent: "center", alignItems: "center", padding: SPACE.md, paddingBottom: 220 },
  panel: { width: "100%", maxWidth: 420, paddingTop: SPACE.xl },
});
