import Constants from "expo-constants";
import { Platform } from "react-native";

/** A phone finds the backend on the computer that serves its bundle. */
export const serverUrl =
  Platform.OS === "web"
    ? window.location.origin
    : `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`;
