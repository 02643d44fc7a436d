import { useTranslation } from "react-i18next";
import type { IconName } from "../../constants/icons";
import type { Attachment } from "../../services/attachment";
import { hasShareSheet } from "../../services/file-sharing";
import { shareAttachment } from "./share-file";

/** The props of a button that shares a picture or PDF, named after what it does on this device. */
export function useShareAction(file: Attachment): { icon: IconName; label: string; onPress(): Promise<void> } {
  const { t } = useTranslation();
  const onPress = (): Promise<void> => shareAttachment(file);
  return hasShareSheet()
    ? { icon: "share-variant-outline", label: t("common.share"), onPress }
    : { icon: "download-outline", label: t("media.download"), onPress };
}
