import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { IconButton } from "../common/icon-button";

export function ComplaintButton({ advertId }: { advertId: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  return (
    <IconButton
      icon="flag-outline"
      color="muted"
      label={t("moderation.complaint.advert")}
      onPress={() => open("Complaint", { advertId })}
    />
  );
}
