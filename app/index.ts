import { registerRootComponent } from "expo";
import { createApp } from "./src/create-app";
import { reloadWhenIdle } from "./src/atoms/form-atoms";
import { alertInBackground } from "./src/hooks/notices/background-alerts";
import { keepAppOffline } from "./src/services/offline-app";
import { serverPushGateway } from "./src/services/push/server-push-gateway";
import { serverAddress } from "./src/services/server-address";

keepAppOffline(reloadWhenIdle);
alertInBackground();
registerRootComponent(createApp({ serverUrl: serverAddress(), push: serverPushGateway }));
