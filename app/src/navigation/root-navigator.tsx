import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { useAtomValue } from "jotai";
import { useEffect, useMemo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Portal, useTheme } from "react-native-paper";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { signInTokenAtom } from "../atoms/link-atoms";
import { languageAtom } from "../atoms/preference-atoms";
import { servicesAtom } from "../atoms/services-atoms";
import { sessionAtom, standingOf } from "../atoms/session-atoms";
import { SignInLinkScreen } from "../components/auth/sign-in-link-screen";
import { Loaded } from "../components/common/loaded";
import { QuestionDialog } from "../components/common/question-dialog";
import { HomeBarContext } from "../components/common/screen";
import { HomeBar } from "../components/home/home-bar";
import { OfflineBar } from "../components/home/offline-bar";
import { NoticeLayer } from "../components/notices/notice-layer";
import { useBundledFonts } from "../hooks/common/use-bundled-fonts";
import { useColors } from "../hooks/common/use-colors";
import { useOutboxSending } from "../hooks/outbox/use-outbox-sending";
import { useConnectionWatch } from "../hooks/session/use-connection-watch";
import { useSessionUpkeep } from "../hooks/session/use-session-upkeep";
import { useStartUp } from "../hooks/session/use-start-up";
import { UserContext } from "../hooks/session/use-user";
import { loneRootFor } from "./areas";
import { HomeTabs } from "./home-tabs";
import { linksFor } from "./links";
import { ScreenStack } from "./screen-stack";
import { preloads } from "./screens";

void SplashScreen.preventAutoHideAsync();

const HOME_BAR = <HomeBar />;
const ABOVE_TABS: Edge[] = ["top", "left", "right"];

function SignedInUpkeep(): ReactNode {
  useSessionUpkeep(preloads);
  useOutboxSending();
  return <NoticeLayer />;
}

/** Gives each kind of user their own screens. A change of standing starts them afresh. */
function Guarded(): ReactNode {
  const user = useAtomValue(sessionAtom)?.user;
  const { serverUrl } = useAtomValue(servicesAtom);
  const base = useTheme().dark ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  const linking = useMemo(() => linksFor(user, serverUrl), [user, serverUrl]);
  const loneRoot = loneRootFor(user);
  const edges: Edge[] = loneRoot ? [...ABOVE_TABS, "bottom"] : ABOVE_TABS;

  return (
    <UserContext key={standingOf(user)} value={user}>
      <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
        <Portal.Host>
          <SafeAreaView edges={user ? edges : []} style={styles.fill}>
            {user && <OfflineBar />}
            <HomeBarContext value={user && HOME_BAR}>
              {loneRoot ? <ScreenStack root={loneRoot} /> : <HomeTabs />}
            </HomeBarContext>
          </SafeAreaView>
          {user && <SignedInUpkeep />}
          <QuestionDialog />
        </Portal.Host>
      </NavigationContainer>
    </UserContext>
  );
}

export function RootNavigator(): ReactNode {
  const { state, retry } = useStartUp();
  const fontsReady = useBundledFonts();
  const signInToken = useAtomValue(signInTokenAtom);
  const language = useAtomValue(languageAtom);
  const colors = useColors();
  const started = state !== "loading" && fontsReady;
  useConnectionWatch();

  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  if (!started) return null;
  return (
    <View style={[styles.root, { backgroundColor: colors.page }]}>
      <Loaded
        read={{
          data: state === "ready" || undefined,
          error: new Error("The device's storage cannot be read."),
          refetch: async () => retry(),
        }}
      >
        {() => (signInToken ? <SignInLinkScreen key={signInToken} token={signInToken} /> : <Guarded />)}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: "center" },
  fill: { flex: 1 },
});
