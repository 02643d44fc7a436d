import { registerRootComponent } from "expo";
import { createApp } from "./src/create-app";
import { reloadWhenIdle } from "./src/atoms/form-atoms";
import { keepAppOffline } from "./src/services/offline-app";
import { serverAddress } from "./src/services/server-address";

keepAppOffline(reloadWhenIdle);
registerRootComponent(createApp({ serverUrl: serverAddress() }));
