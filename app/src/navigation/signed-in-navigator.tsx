import type { ParamListBase, PathConfig } from "@react-navigation/native";
import type { User } from "@waidkreis/contracts/schemas/account";
import { useAtom } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { deferredPathAtom } from "../atoms/link-atoms";
import { outbox } from "../atoms/outbox-atoms";
import { HomeBarContext } from "../components/common/screen";
import { HomeBar } from "../components/home/home-bar";
import { OfflineBar } from "../components/home/offline-bar";
import { NoticeLayer } from "../components/notices/notice-layer";
import { TABS } from "../constants/tabs";
import { useAsyncValue } from "../hooks/common/use-async-value";
import { useFormRecovery } from "../hooks/form/use-form-recovery";
import { useOutboxSending } from "../hooks/outbox/use-outbox-sending";
import { useSessionUpkeep } from "../hooks/session/use-session-upkeep";
import { UserContext } from "../hooks/session/use-user";
import type { OutboxItem } from "../services/outbox/outbox-item";
import { publicScreens } from "./features/public";
import { HomeTabs } from "./home-tabs";
import { NavigationRoot, type LinkingConfig } from "./navigation-root";
import { createStackLinking, ScreenStack } from "./screen-stack";
import { preloads } from "./screens";
import { createStack, createTabStacks, getSingleStackRoot, type TabStack } from "./user-stacks";

interface Layout {
  navigator: ReactNode;
  linkingConfig: LinkingConfig;
  safeAreaEdges: Edge[];
}

const HOME_BAR = <HomeBar />;

function createTabLinking({ path, stack }: TabStack): PathConfig<ParamListBase> {
  const linking = { path, ...createStackLinking(stack) };
  if (path !== TABS.More.path) return linking;
  // The public URLs of the legal pages have no tab segment.
  const legalPath = publicScreens.Legal.path;
  const Legal = { path: legalPath, alias: [{ path: legalPath, exact: true }] };
  return { ...linking, screens: { ...linking.screens, Legal } };
}

function createLayout(user: User): Layout {
  const singleStackRoot = getSingleStackRoot(user);
  if (singleStackRoot) {
    const stack = createStack(user, singleStackRoot);
    return {
      navigator: <ScreenStack screens={stack} />,
      linkingConfig: createStackLinking(stack),
      safeAreaEdges: ["top", "left", "right", "bottom"],
    };
  }
  const tabs = createTabStacks(user);
  const tabLinks = tabs.map((tab) => [tab.name, createTabLinking(tab)]);
  return {
    navigator: <HomeTabs tabs={tabs} />,
    linkingConfig: { screens: Object.fromEntries(tabLinks) },
    // The tab bar applies the bottom inset itself.
    safeAreaEdges: ["top", "left", "right"],
  };
}

const loadOutbox = async (): Promise<OutboxItem[]> => outbox().reload();

function SessionServices(): ReactNode {
  useSessionUpkeep(preloads);
  useOutboxSending();
  useFormRecovery();
  return <NoticeLayer />;
}

/** The layout is computed once per mount. The parent remounts this when the user's group, role or status changes. */
export function SignedInNavigator({ user }: { user: User }): ReactNode {
  const [{ navigator, linkingConfig, safeAreaEdges }] = useState(() => createLayout(user));
  const [deferredPath, setDeferredPath] = useAtom(deferredPathAtom);
  const [initialPath] = useState(deferredPath);
  useEffect(() => setDeferredPath(""), [setDeferredPath]);

  // The initial route may be a form that edits an outbox item.
  const outboxItems = useAsyncValue(loadOutbox);
  if (!outboxItems.data && !outboxItems.error) return null;
  return (
    <UserContext value={user}>
      <NavigationRoot linkingConfig={linkingConfig} initialPath={initialPath}>
        <SafeAreaView edges={safeAreaEdges} style={styles.fill}>
          <OfflineBar />
          <HomeBarContext value={HOME_BAR}>{navigator}</HomeBarContext>
        </SafeAreaView>
        <SessionServices />
      </NavigationRoot>
    </UserContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
