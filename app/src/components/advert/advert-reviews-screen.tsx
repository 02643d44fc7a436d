import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { ADVERT_REACH_KM } from "@waidkreis/contracts/rules/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useList } from "../../hooks/data/use-read";
import { AppText } from "../common/app-text";
import { EmptyState } from "../common/empty-state";
import { ListScreen } from "../common/list-screen";
import { AdvertReviewCard } from "./advert-review-card";

const UNDECIDED_FIRST = [null, true, false];

export function AdvertReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useList(advertRoutes.reviews);
  const adverts = UNDECIDED_FIRST.flatMap((verdict) => read.data?.filter(({ approved }) => approved === verdict) ?? []);
  return (
    <ListScreen
      title={t("adverts.review.title")}
      read={{ ...read, data: read.data && adverts }}
      header={adverts.length > 0 && <AppText color="muted">{t("adverts.review.intro")}</AppText>}
      renderItem={(advert) => <AdvertReviewCard advert={advert} />}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t("adverts.review.emptyTitle")}
          text={t("adverts.review.emptyText", { km: ADVERT_REACH_KM })}
        />
      }
    />
  );
}
