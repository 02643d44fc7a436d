import { Platform } from "react-native";

export const serverUrl = Platform.OS === "web" ? window.location.origin : String(process.env.EXPO_PUBLIC_SERVER_URL);
