import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { placeAdverts } from "@waidkreis/contracts/rules/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFeedAdverts } from "../../hooks/advert/use-feed-adverts";
import { useList } from "../../hooks/data/use-read";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { FeedAdvertCard } from "../advert/feed-advert-card";
import { NextEventBanner } from "../calendar/next-event-banner";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { ListScreen } from "../common/list-screen";
import { TitleRow } from "../common/title-row";
import { ReportHarvestButton } from "../harvest/report-harvest-button";
import { MovingInChecklist } from "../imports/moving-in-checklist";
import { MailAlertOffer } from "../notices/mail-alert-offer";
import { QueuedItems } from "../outbox/queued-items";
import { NewsCard } from "./news-card";
import { previewsOf } from "./news-preview";

export function NewsFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const posts = useList(newsRoutes.list);
  const adverts = useFeedAdverts();
  const queued = useQueued(newsRoutes.create, newsRoutes.update, newsRoutes.remove);

  // The empty state belongs to the header, since an empty feed still has an advert for a row.
  const header = (
    <>
      <TitleRow title={t("common.tabs.news")}>
        {isAdmin && <Button look="secondary" icon="plus" label={t("news.create")} onPress={() => open("WriteNews")} />}
      </TitleRow>
      <MovingInChecklist />
      <MailAlertOffer />
      <NextEventBanner />
      <QueuedItems items={queued} />
      {posts.data?.length === 0 && queued.length === 0 && (
        <EmptyState
          icon="newspaper-variant-outline"
          title={t("news.empty.title")}
          text={t(isAdmin ? "news.empty.admin" : "news.empty.member")}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t("common.tabs.news")}
      read={{ ...posts, data: posts.data && placeAdverts(posts.data, adverts) }}
      header={header}
      typeOf={(row) => ("advert" in row ? "advert" : `post with ${previewsOf(row).length} previews`)}
      renderItem={(row) => ("advert" in row ? <FeedAdvertCard advert={row.advert} /> : <NewsCard post={row} />)}
      empty={null}
      footer={<ReportHarvestButton />}
    />
  );
}
