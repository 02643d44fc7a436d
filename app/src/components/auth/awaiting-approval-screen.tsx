import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { changeAccount } from "../../hooks/session/account-actions";
import { useGroup } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { Screen } from "../common/screen";

export function AwaitingApprovalScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useGroup();

  async function withdraw(): Promise<void> {
    const question = {
      title: t("account.pending.withdrawQuestion"),
      message: t("account.pending.withdrawMessage"),
      confirmLabel: t("account.pending.withdraw"),
    };
    if (await confirm(question)) await changeAccount(groupRoutes.withdraw);
  }

  return (
    <Screen title={t("account.pending.title")}>
      <EmptyState icon="timer-sand" title={t("account.pending.title")} text={t("account.pending.text", { name })}>
        <Button look="quiet" label={t("account.pending.withdraw")} onPress={withdraw} />
      </EmptyState>
    </Screen>
  );
}
