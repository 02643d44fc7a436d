import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { role as roles, type Role } from "@waidkreis/contracts/schemas/account";
import type { Member, MemberChanges } from "@waidkreis/contracts/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { useRecord } from "../../hooks/data/use-read";
import { send } from "../../hooks/data/write";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useUser } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Toggle } from "../common/toggle";
import { JoinRequestButtons } from "./join-request-buttons";

export function MemberScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRecord(memberRoutes, id);
  return (
    <Screen title={read.data?.displayName ?? t("members.roles.member")}>
      <Loaded read={read}>{(member) => <MemberDetails member={member} />}</Loaded>
    </Screen>
  );
}

function MemberDetails({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { id, displayName: name, email, status } = member;
  const { back } = useNavigate();
  const isCurrentUser = useUser().id === id;

  async function updateMember(body: MemberChanges, successMessage: string): Promise<void> {
    await send(memberRoutes.update, { params: { id }, body }, successMessage);
  }

  async function changeRole(role: Role): Promise<void> {
    if (role === member.role) return;
    const values = { name, role: t(`members.roles.${role}`) };
    const question = {
      title: t("members.roleQuestion", values),
      message: t(`members.roleHints.${role}`),
      confirmLabel: t("members.changeRole"),
    };
    if (await confirm(question)) await updateMember({ role }, t("members.roleChanged", values));
  }

  async function blockMember(): Promise<void> {
    const question = {
      title: t("members.blockQuestion", { name }),
      message: t("members.blockMessage"),
      confirmLabel: t("members.block"),
      destructive: true,
    };
    if (await confirm(question)) await updateMember({ status: "blocked" }, t("members.blocked", { name }));
  }

  async function unblockMember(): Promise<void> {
    const question = {
      title: t("members.unblockQuestion", { name }),
      message: t("members.unblockMessage"),
      confirmLabel: t("members.unblock"),
    };
    if (await confirm(question)) await updateMember({ status: "active" }, t("members.approved", { name }));
  }

  return (
    <>
      <FactsCard
        facts={[
          { wide: true, label: t("members.name"), value: name },
          { wide: true, label: t("common.email"), value: email },
          { label: t("members.status"), value: t(`members.statuses.${status}`) },
        ]}
      />
      {status === "pending" && <JoinRequestButtons member={member} onDeclined={back} />}
      {status === "blocked" && <Button icon="check" label={t("members.unblock")} onPress={unblockMember} />}
      <Section title={t("members.role")}>
        <Card role="radiogroup" aria-label={t("members.role")}>
          {roles.options.map((role) => (
            <Toggle
              key={role}
              role="radio"
              label={t(`members.roles.${role}`)}
              hint={t(`members.roleHints.${role}`)}
              value={role === member.role}
              onChange={() => changeRole(role)}
            />
          ))}
        </Card>
      </Section>
      {status !== "blocked" && !isCurrentUser && (
        <Button look="danger" icon="cancel" label={t("members.block")} onPress={blockMember} />
      )}
    </>
  );
}
