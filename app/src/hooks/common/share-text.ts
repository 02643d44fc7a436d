import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { notify } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  notify(i18n.t("common.copied"));
}

/** Opens the share sheet. A browser without one copies the text instead. */
export async function shareText(message: string): Promise<void> {
  if (Platform.OS === "web" && !("share" in navigator)) return copyText(message);
  await Share.share({ message }).catch((error: Error) => {
    // A browser reports a closed sheet as a failure.
    if (error.name !== "AbortError") throw error;
  });
}
