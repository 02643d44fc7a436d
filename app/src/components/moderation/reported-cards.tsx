import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Complaint, Waiting } from "@waidkreis/contracts/schemas/moderation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { usePostActions } from "../../hooks/board/use-post-actions";
import { usePostHeadline } from "../../hooks/board/use-post-headline";
import { useFormat } from "../../hooks/common/use-format";
import { send } from "../../hooks/data/write";
import { dotted } from "../../utils/format";
import { AdvertReviewCard } from "../advert/advert-review-card";
import { PostCard } from "../board/post-card";
import { Button } from "../common/button";
import { Column } from "../common/layout";
import { Note } from "../common/status";
import { DecisionCard } from "./decision-card";

interface Props {
  /** Of the post or advert. */
  id: string;
  label: string;
  complaints: Complaint[];
  removal?: ReactNode;
  children: ReactNode;
}

function ReportedCard({ id, label, complaints, removal, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const keep = (): Promise<unknown> =>
    send(moderationRoutes.dismissComplaints, { params: { id } }, t("moderation.waiting.kept"));
  const buttons = (
    <>
      <Button grow look="quiet" label={t("moderation.waiting.keep")} onPress={keep} />
      {removal}
    </>
  );
  return (
    <DecisionCard label={label} buttons={buttons}>
      <Column gap="sm" style={styles.complaints}>
        {complaints.map(({ id, reason, note, reporterName, createdAt }) => (
          <Note
            key={id}
            tone="warning"
            icon="flag-outline"
            title={t(`moderation.reasons.${reason}`)}
            text={`${note}\n${dotted(reporterName, format.day(createdAt))}`.trim()}
          />
        ))}
      </Column>
      {children}
    </DecisionCard>
  );
}

export function ReportedPostCard({ post, complaints }: Waiting["reportedPosts"][number]): ReactNode {
  const { remove, removeLabel } = usePostActions(post);
  return (
    <ReportedCard
      id={post.id}
      label={usePostHeadline()(post)}
      complaints={complaints}
      removal={<Button grow look="danger" label={removeLabel} onPress={remove} />}
    >
      <PostCard post={post} />
    </ReportedCard>
  );
}

export function ReportedAdvertCard({ advert, complaints }: Waiting["reportedAdverts"][number]): ReactNode {
  return (
    <ReportedCard id={advert.id} label={advert.title} complaints={complaints}>
      <AdvertReviewCard advert={advert} />
    </ReportedCard>
  );
}

const styles = StyleSheet.create({ complaints: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md } });
