import { openURL } from "expo-linking";
import { WordedError } from "../i18n/describe";

/** Hands a `tel:`, `mailto:` or `webcal:` address to its app. `missing` words the case that the device has none. */
export async function openOtherApp(url: string, missing: string): Promise<void> {
  // Unlike React Native's own, this one leaves no empty tab behind in a browser.
  await openURL(url).catch(() => Promise.reject(new WordedError(missing)));
}
