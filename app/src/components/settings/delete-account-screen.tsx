import { memberRoutes } from "@waidkreis/contracts/routes/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { useList } from "../../hooks/data/use-read";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { deleteAccount } from "../../hooks/session/account-actions";
import { useMay, useUser } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Note } from "../common/status";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();
  const isMember = useMay("member");
  const isAdmin = useMay("admin");
  const members = useList(memberRoutes.list);
  const others = members.data?.filter(({ id, status }) => id !== user.id && status === "active");
  const lastAdmin = others?.every(({ role }) => role !== "admin");
  const needsSuccessor = lastAdmin && others?.some(({ role }) => role === "member");
  const dissolves = lastAdmin && !needsSuccessor;
  const warning = dissolves ? t("account.remove.dissolves", { name: user.group?.name }) : t("account.remove.final");

  async function remove(): Promise<void> {
    const confirmLabel = t(dissolves ? "account.remove.confirmDissolve" : "account.remove.confirm");
    if (await confirm({ title: t("account.remove.question"), message: warning, confirmLabel, destructive: true }))
      await deleteAccount();
  }

  return (
    <Screen
      title={t("account.remove.title")}
      footer={
        <Button
          look="danger"
          label={t("account.remove.title")}
          disabled={needsSuccessor || (isAdmin && !others)}
          onPress={remove}
        />
      }
    >
      <FactsCard
        facts={[
          {
            wide: true,
            label: t("account.remove.goes"),
            value: t(isMember ? "account.remove.goesOfMember" : "account.remove.goesOfOthers"),
          },
          { wide: true, label: t("account.remove.stays"), value: isMember && t("account.remove.staysOfMember") },
        ]}
      />
      {needsSuccessor ? (
        <Note tone="warning" text={t("refusals.lastAdmin")}>
          <Button label={t("members.title")} onPress={() => open("Members")} />
        </Note>
      ) : (
        <Note tone="warning" text={warning} />
      )}
      {isAdmin && <Loaded read={members}>{() => null}</Loaded>}
    </Screen>
  );
}
