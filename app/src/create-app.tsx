import "./zod-setup";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { configureApi } from "./api/client";
import { queryClient } from "./api/queries";
import { onlineAtom } from "./atoms/connection-atoms";
import { servicesAtom, type AppServices } from "./atoms/services-atoms";
import { endRefusedSession, sessionAtom } from "./atoms/session-atoms";
import { store } from "./atoms/store";
import { KeyboardRoot } from "./components/common/keyboard";
import { ThemeRoot } from "./components/common/theme-root";
import { RootNavigator } from "./navigation/root-navigator";

/** An entry point makes the services and hands them in. */
export function createApp(services: AppServices): ComponentType {
  store.set(servicesAtom, services);
  configureApi({
    serverUrl: services.serverUrl,
    adapter: services.httpAdapter,
    token: () => store.get(sessionAtom)?.token,
    onReachable: (reachable) => store.set(onlineAtom, reachable),
    onUnauthorized: endRefusedSession,
  });

  return function App(): ReactNode {
    return (
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardRoot>
            <ThemeRoot>
              <RootNavigator />
            </ThemeRoot>
          </KeyboardRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    );
  };
}
