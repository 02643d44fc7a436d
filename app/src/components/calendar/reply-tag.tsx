import { millis } from "@waidkreis/contracts/rules/time";
import type { GroupEvent, ReplyAnswer } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../constants/icons";
import { useOwnReply } from "../../hooks/calendar/use-reply";
import { useNow } from "../../hooks/common/use-now";
import { AppText } from "../common/app-text";
import { StatusTag, type Tone } from "../common/status";

const LOOKS: Record<ReplyAnswer, { tone: Tone; icon: IconName }> = {
  yes: { tone: "good", icon: "check-circle-outline" },
  maybe: { tone: "warning", icon: "help-circle-outline" },
  no: { tone: "danger", icon: "close-circle-outline" },
};

/** The user's own answer, or a reminder while there is time to give one. */
export function ReplyTag({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const reply = useOwnReply(event);
  if (reply) return <StatusTag {...LOOKS[reply.answer]} text={t(`events.answered.${reply.answer}`)} />;
  if (millis(event.start) < now) return null;
  return (
    <AppText variant="smallStrong" color="attention">
      {t("events.areYouComing")}
    </AppText>
  );
}
