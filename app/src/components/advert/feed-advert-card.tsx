import type { AdvertReview } from "@waidkreis/contracts/schemas/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { IconButton } from "../common/icon-button";
import { AdvertCard } from "./advert-card";

export function FeedAdvertCard({ advert }: { advert: AdvertReview }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const complaintButton = (
    <IconButton
      icon="flag-outline"
      color="muted"
      label={t("moderation.complaint.advert")}
      onPress={() => open("Complaint", { advertId: advert.id })}
    />
  );
  return <AdvertCard advert={advert} action={complaintButton} />;
}
