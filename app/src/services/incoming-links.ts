import { Linking } from "react-native";

/** Reports the link that started the app, and each one opened later. */
export function onIncomingLink(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}
