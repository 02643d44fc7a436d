import { useNavigationState, useRoute } from "@react-navigation/native";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { COLUMN, SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useScreenFocused } from "../../hooks/routing/use-screen-focused";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { KeyboardClear, KeyboardScroll, type KeyboardScrollProps } from "./keyboard";
import { Column, Row } from "./layout";
import { RemarkBar } from "./remark-bar";

/** What heads the first screen of a stack, in place of the way back and the title. */
export const HomeBarContext = createContext<ReactNode>(null);

export interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays below the content: the place of the screen's main action. */
  footer?: ReactNode;
  width?: keyof typeof COLUMN;
  /** The children fill the screen, with no padding or scrolling: a map, a list or a player. */
  fill?: boolean;
  scrollRef?: KeyboardScrollProps["ref"];
  children?: ReactNode;
}

export function columnStyle(width: ScreenProps["width"] = "column"): ViewStyle {
  return { width: "100%", maxWidth: COLUMN[width], alignSelf: "center", paddingHorizontal: SPACE.md };
}

export function Screen({ title, actions, footer, width, fill, scrollRef, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { back } = useNavigate();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const homeBar = use(HomeBarContext);
  const focused = useScreenFocused();
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (focused && Platform.OS === "web") document.title = `${title} · Waidkreis`;
  }, [focused, title]);

  return (
    <KeyboardClear role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      <Row gap="xs" style={[styles.header, { borderColor: colors.hairline }]}>
        {isFirst ? (
          homeBar
        ) : (
          <>
            <IconButton icon="arrow-left" label={t("common.back")} onPress={back} />
            <AppText variant="heading" role="heading" numberOfLines={2} grow>
              {title}
            </AppText>
          </>
        )}
        {actions}
      </Row>
      <View style={styles.fill}>
        {fill ? (
          children
        ) : (
          <KeyboardScroll
            ref={scrollRef}
            footerHeight={footerHeight}
            contentContainerStyle={[columnStyle(width), styles.content]}
          >
            {children}
          </KeyboardScroll>
        )}
        {focused && <RemarkBar />}
      </View>
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { borderColor: colors.hairline }]}
        >
          <Column gap="sm" style={columnStyle(width)}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardClear>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: SPACE.xs, borderBottomWidth: 1 },
  content: { paddingTop: SPACE.md, paddingBottom: SPACE.xl, gap: SPACE.md },
  footer: { paddingVertical: SPACE.sm, borderTopWidth: 1 },
});
