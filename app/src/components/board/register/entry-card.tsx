import type { RegisterEntry } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { approveEntry, declineEntry, stateOfEntry } from "../../../hooks/board/use-register";
import { Avatar } from "../../common/avatar";
import { Button } from "../../common/button";
import { ListCard } from "../../common/list-card";
import { StatusTag } from "../../common/status";
import { DecisionCard } from "../../moderation/decision-card";

export const ENTRY_LOOKS = {
  waiting: { tone: "warning", icon: "timer-sand" },
  approved: { tone: "good" },
  declined: { tone: "neutral", icon: "cancel" },
} as const;

export function EntryCard({ entry }: { entry: RegisterEntry }): ReactNode {
  const { t } = useTranslation();
  const { userName, approved, declined, pendingPosts: count } = entry;
  const state = stateOfEntry(entry);
  const refusal = t(approved ? "board.register.revoke" : "members.decline");
  const buttons = (
    <>
      {!declined && <Button grow look="quiet" label={refusal} onPress={() => declineEntry(entry, refusal)} />}
      {!approved && (
        <Button grow look="secondary" icon="check" label={t("members.approve")} onPress={() => approveEntry(entry)} />
      )}
    </>
  );
  return (
    <DecisionCard label={userName} buttons={buttons}>
      <ListCard
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={count > 0 ? t("board.register.pendingPosts", { count }) : undefined}
      >
        <StatusTag {...ENTRY_LOOKS[state]} text={t(`board.register.states.${state}`)} />
      </ListCard>
    </DecisionCard>
  );
}
