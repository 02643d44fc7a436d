import "@expo/metro-runtime";
import { createApp } from "@waidkreis/app/src/create-app";
import { alertInBackground } from "@waidkreis/app/src/hooks/notices/background-alerts";
import { serverPushGateway } from "@waidkreis/app/src/services/push/server-push-gateway";
import { registerRootComponent } from "expo";
import { recordingPushGateway } from "./app/recording-push-gateway";
import { serverUrl } from "./app/server-url";
import { TestLogins } from "./app/test-logins";

alertInBackground();
registerRootComponent(createApp({ serverUrl, push: recordingPushGateway(serverPushGateway), SignInExtra: TestLogins }));
