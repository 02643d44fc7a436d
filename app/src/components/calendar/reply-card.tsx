import { isOver } from "@waidkreis/contracts/rules/slots";
import { MAX_GUESTS, replyAnswer, type GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReply, useUnsentReply } from "../../hooks/calendar/use-reply";
import { useNow } from "../../hooks/common/use-now";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { turnoutOf } from "../../utils/event-wording";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Chips } from "../common/chips";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";
import { OutboxStatus } from "../outbox/outbox-status";

export function ReplyCard({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const isOpen = !isOver(event, useNow());
  const [own, reply] = useReply(event);
  const unsent = useUnsentReply(event);
  const guests = own?.guests ?? 0;
  const { maybe, no } = event.replies;

  return (
    <Card gap="md" padding="lg">
      <AppText variant="heading" role="heading" aria-level={2}>
        {t(isOpen ? "events.areYouComing" : "events.replies.title")}
      </AppText>
      {isOpen && (
        <Chips
          label={t("events.areYouComing")}
          options={replyAnswer.options.map((value) => ({ value, label: t(`events.answers.${value}`) }))}
          value={own?.answer}
          onChange={(answer) => reply({ answer, guests: answer === "no" ? 0 : guests })}
        />
      )}
      {isOpen && own && own.answer !== "no" && (
        <Row gap="md">
          <AppText grow>{t("events.yourGuests")}</AppText>
          <IconButton
            icon="minus"
            color="primary"
            fill="primarySoft"
            label={t("events.guestLess")}
            disabled={guests === 0}
            onPress={() => reply({ ...own, guests: guests - 1 })}
          />
          <AppText variant="heading" aria-live="polite">
            {guests}
          </AppText>
          <IconButton
            icon="plus"
            color="primary"
            fill="primarySoft"
            label={t("events.guestMore")}
            disabled={guests === MAX_GUESTS}
            onPress={() => reply({ ...own, guests: guests + 1 })}
          />
        </Row>
      )}
      {unsent && <OutboxStatus item={unsent} />}
      <AppText color="muted">
        {dotted(
          turnoutOf(event, t),
          maybe > 0 && t("events.count.maybe", { count: maybe }),
          no > 0 && t("events.count.no", { count: no }),
        )}
      </AppText>
      {isAdmin && (
        <Button
          look="secondary"
          icon="account-multiple-check-outline"
          label={t("events.replies.show")}
          onPress={() => open("EventReplies", { id: event.id })}
        />
      )}
    </Card>
  );
}
