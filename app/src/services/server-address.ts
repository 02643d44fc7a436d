import Constants from "expo-constants";

export function serverAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof address !== "string") throw new Error("Set PUBLIC_URL to the server's address when building the app.");
  return address;
}
