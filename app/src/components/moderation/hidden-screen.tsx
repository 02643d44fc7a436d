import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { POST_ICONS } from "../../constants/board";
import { usePostHeadline } from "../../hooks/board/use-post-headline";
import { useFormat } from "../../hooks/common/use-format";
import { useRead } from "../../hooks/data/use-read";
import { sendOrQueue } from "../../hooks/data/write";
import { useQueued } from "../../hooks/outbox/use-queued";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { ListCard } from "../common/list-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { QueuedItems } from "../outbox/queued-items";
import { DecisionCard } from "./decision-card";

const { showPost, showAuthor } = moderationRoutes;
type ShowRoute = typeof showPost | typeof showAuthor;

export function HiddenScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const headlineOf = usePostHeadline();
  const read = useRead(moderationRoutes.hidden);
  const queued = useQueued(showPost, showAuthor);

  return (
    <Screen title={t("moderation.hidden.title")}>
      <QueuedItems items={queued} />
      <Loaded read={read}>
        {({ authors, posts }) => (
          <>
            {authors.map(({ id, name }) => (
              <HiddenCard key={id} id={id} name={name} route={showAuthor}>
                <ListCard leading={<Avatar name={name} />} title={t("moderation.hide.author", { name })} />
              </HiddenCard>
            ))}
            {authors.length > 0 && <AppText variant="small">{t("moderation.hidden.anonymousStay")}</AppText>}
            {posts.map((post) => (
              <HiddenCard key={post.id} id={post.id} name={headlineOf(post)} route={showPost}>
                <ListCard icon={POST_ICONS[post.kind]} title={headlineOf(post)} subtitle={format.day(post.createdAt)} />
              </HiddenCard>
            ))}
            {authors.length + posts.length === 0 && (
              <EmptyState
                icon="eye-outline"
                title={t("moderation.hidden.emptyTitle")}
                text={t("moderation.hidden.emptyText")}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function HiddenCard({
  id,
  name,
  route,
  children,
}: {
  id: string;
  name: string;
  route: ShowRoute;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const options = { label: t("moderation.hidden.showNamed", { name }), success: t("moderation.hidden.shown") };
  const show = (): Promise<unknown> => sendOrQueue(route, { params: { id } }, options);
  return (
    <DecisionCard
      label={name}
      buttons={<Button grow look="secondary" icon="eye-outline" label={t("moderation.hidden.show")} onPress={show} />}
    >
      {children}
    </DecisionCard>
  );
}
