import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useMemo, useState, type ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { servicesAtom } from "../atoms/services-atoms";
import { ModalHost } from "../components/common/modal-portal";
import { QuestionDialog } from "../components/common/question-dialog";
import { APP_LINK_PREFIX } from "../constants/links";
import { useColors } from "../hooks/common/use-colors";

/** Maps each route to its URL. */
export type LinkingConfig = LinkingOptions<ParamListBase>["config"];

interface Props {
  linkingConfig: LinkingConfig;
  /** Overrides the launch URL if it matches a route. */
  initialPath?: string;
  children: ReactNode;
}

export function NavigationRoot({ linkingConfig, initialPath, children }: Props): ReactNode {
  const { serverUrl } = useAtomValue(servicesAtom);
  const base = useTheme().dark ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  const linking = useMemo(
    () => ({ prefixes: [APP_LINK_PREFIX, serverUrl], config: linkingConfig }),
    [linkingConfig, serverUrl],
  );
  const [initialState] = useState(() => (initialPath ? getStateFromPath(initialPath, linkingConfig) : undefined));
  return (
    <NavigationContainer theme={theme} linking={linking} initialState={initialState} documentTitle={{ enabled: false }}>
      <ModalHost>
        {children}
        <QuestionDialog />
      </ModalHost>
    </NavigationContainer>
  );
}
