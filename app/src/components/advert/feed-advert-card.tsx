import type { AdvertReview } from "@waidkreis/contracts/schemas/adverts";
import type { ReactNode } from "react";
import { ComplaintButton } from "../moderation/complaint-button";
import { AdvertCard } from "./advert-card";

export function FeedAdvertCard({ advert }: { advert: AdvertReview }): ReactNode {
  return <AdvertCard advert={advert} action={<ComplaintButton advertId={advert.id} />} />;
}
