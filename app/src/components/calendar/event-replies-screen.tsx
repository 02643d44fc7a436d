import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { replyAnswer } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useList, useRecord } from "../../hooks/data/use-read";
import { turnoutOf } from "../../utils/event-wording";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Card } from "../common/card";
import { ListCard } from "../common/list-card";
import { ListScreen } from "../common/list-screen";
import { Section } from "../common/section";

export function EventRepliesScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const event = useRecord(eventRoutes, id).data;
  const read = useList(eventRoutes.replies, { params: { id } });
  const unansweredCount = read.data?.filter(({ answer }) => answer === null).length ?? 0;

  const rows = [...replyAnswer.options, null].flatMap((answer) => {
    const members = read.data?.filter((member) => member.answer === answer) ?? [];
    const heading = `${t(answer ? `events.answered.${answer}` : "events.replies.silent")} (${members.length})`;
    return members
      .sort((a, b) => a.displayName.localeCompare(b.displayName, "de"))
      .map((member, index) => ({ ...member, id: member.userId, heading: index === 0 ? heading : undefined }));
  });

  return (
    <ListScreen
      title={t("events.replies.title")}
      read={{ ...read, data: read.data && rows }}
      header={
        event && (
          <Card fill="sand" gap="xs" padding="lg">
            <AppText>{event.title}</AppText>
            <AppText variant="title">{turnoutOf(event, t)}</AppText>
            {unansweredCount > 0 && <AppText>{t("events.count.unanswered", { count: unansweredCount })}</AppText>}
          </Card>
        )
      }
      typeOf={({ heading }) => (heading ? "headed" : "plain")}
      renderItem={({ heading, displayName, guests }) => {
        const subtitle = guests > 0 ? t("events.replies.brings", { count: guests }) : undefined;
        const card = <ListCard leading={<Avatar name={displayName} />} title={displayName} subtitle={subtitle} />;
        return heading ? <Section title={heading}>{card}</Section> : card;
      }}
      empty={null}
    />
  );
}
