import "@expo/metro-runtime";
import { createApp } from "@waidkreis/app/src/create-app";
import { registerRootComponent } from "expo";
import { serverUrl } from "./app/server-url";
import { TestLogins } from "./app/test-logins";

registerRootComponent(createApp({ serverUrl, SignInExtra: TestLogins }));
