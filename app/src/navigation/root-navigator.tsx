import * as SplashScreen from "expo-splash-screen";
import { useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { signInTokenAtom } from "../atoms/link-atoms";
import { languageAtom } from "../atoms/preference-atoms";
import { sessionAtom, standingOf } from "../atoms/session-atoms";
import { storedAtomsLoaded } from "../atoms/stored-atom";
import { SignInLinkScreen } from "../components/auth/sign-in-link-screen";
import { Loaded } from "../components/common/loaded";
import { columnStyle } from "../components/common/screen";
import { useAsyncValue, type AsyncValue } from "../hooks/common/use-async-value";
import { useBundledFonts } from "../hooks/common/use-bundled-fonts";
import { useColors } from "../hooks/common/use-colors";
import { useConnectionWatch } from "../hooks/session/use-connection-watch";
import { useStartUp } from "../hooks/session/use-start-up";
import { publicScreens } from "./features/public";
import { NavigationRoot } from "./navigation-root";
import { createStackLinking, ScreenStack } from "./screen-stack";

void SplashScreen.preventAutoHideAsync();

const PUBLIC_LINKING = createStackLinking(publicScreens);

/** The dynamic import splits the web bundle, so the sign-in screen renders before the feature code has loaded. */
async function importSignedInModule(): Promise<typeof import("./signed-in-navigator")> {
  const signedInModule = await import("./signed-in-navigator");
  await storedAtomsLoaded();
  return signedInModule;
}

export function RootNavigator(): ReactNode {
  const startUp = useStartUp();
  const signedInModule = useAsyncValue(importSignedInModule);
  const fontsReady = useBundledFonts();
  const user = useAtomValue(sessionAtom)?.user;
  const signInToken = useAtomValue(signInTokenAtom);
  const language = useAtomValue(languageAtom);
  const colors = useColors();
  const prerequisite: AsyncValue<unknown> = user ? signedInModule : startUp;
  const isReady = fontsReady && Boolean(prerequisite.data ?? prerequisite.error);
  useConnectionWatch();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  function renderContent(): ReactNode {
    if (!prerequisite.data) {
      return (
        <View style={columnStyle()}>
          <Loaded read={prerequisite}>{() => null}</Loaded>
        </View>
      );
    }
    if (signInToken) return <SignInLinkScreen key={signInToken} token={signInToken} />;
    if (user && signedInModule.data) {
      const { SignedInNavigator } = signedInModule.data;
      return <SignedInNavigator key={standingOf(user)} user={user} />;
    }
    return (
      <NavigationRoot linkingConfig={PUBLIC_LINKING}>
        <ScreenStack screens={publicScreens} />
      </NavigationRoot>
    );
  }

  const isStorageRead = Boolean(startUp.data ?? startUp.error);
  if (!fontsReady || !isStorageRead) return null;
  return <View style={[styles.root, { backgroundColor: colors.page }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({ root: { flex: 1, justifyContent: "center" } });
