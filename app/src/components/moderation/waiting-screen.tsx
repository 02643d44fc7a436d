import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Waiting } from "@waidkreis/contracts/schemas/moderation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../hooks/data/use-read";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AdvertReviewCard } from "../advert/advert-review-card";
import { EntryCard } from "../board/register/entry-card";
import { EmptyState } from "../common/empty-state";
import { ListCard } from "../common/list-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { MemberCard } from "../members/member-card";
import { ReportedAdvertCard, ReportedPostCard } from "./reported-cards";

export function WaitingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("moderation.waiting.title")}>
      <Loaded read={useRead(moderationRoutes.waiting)}>{(waiting) => <WaitingSections {...waiting} />}</Loaded>
    </Screen>
  );
}

function WaitingSections(waiting: Waiting): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  if (waiting.count === 0) {
    return (
      <EmptyState
        icon="check-all"
        title={t("moderation.waiting.emptyTitle")}
        text={t("moderation.waiting.emptyText")}
      />
    );
  }

  const sections = [
    {
      title: t("moderation.waiting.joinRequests"),
      cards: waiting.joinRequests.map((member) => <MemberCard key={member.id} member={member} />),
    },
    {
      title: t("moderation.waiting.complaints"),
      cards: [
        ...waiting.reportedPosts.map((reported) => <ReportedPostCard key={reported.post.id} {...reported} />),
        ...waiting.reportedAdverts.map((reported) => <ReportedAdvertCard key={reported.advert.id} {...reported} />),
      ],
    },
    {
      title: t("board.register.title"),
      cards: waiting.registerEntries.map((entry) => <EntryCard key={entry.id} entry={entry} />),
    },
    {
      title: t("moderation.waiting.adverts"),
      cards: waiting.adverts.map((advert) => <AdvertReviewCard key={advert.id} advert={advert} />),
    },
  ];

  return (
    <>
      {waiting.shots > 0 && (
        <ListCard
          icon="target"
          title={t("moderation.waiting.shots")}
          count={waiting.shots}
          onPress={() => open("HarvestOverview")}
        />
      )}
      {sections
        .filter(({ cards }) => cards.length > 0)
        .map(({ title, cards }) => (
          <Section key={title} title={title}>
            {cards}
          </Section>
        ))}
    </>
  );
}
