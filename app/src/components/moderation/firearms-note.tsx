import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "../common/status";

export function FirearmsNote(): ReactNode {
  const { t } = useTranslation();
  return <Note icon="cancel" text={t("moderation.noFirearms")} />;
}
