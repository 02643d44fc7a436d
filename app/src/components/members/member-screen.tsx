import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { role as roles, type Role } from "@waidkreis/contracts/schemas/account";
import type { Member, MemberChanges } from "@waidkreis/contracts/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { useRecord } from "../../hooks/data/use-read";
import { send } from "../../hooks/data/write";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Toggle } from "../common/toggle";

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
  const change = (body: MemberChanges): Promise<unknown> =>
    send(memberRoutes.update, { params: { id }, body }, t("common.saved"));

  async function changeRole(role: Role): Promise<void> {
    const question = {
      title: t("members.roleQuestion", { name, role: t(`members.roles.${role}`) }),
      message: t(`members.roleHints.${role}`),
      confirmLabel: t("members.changeRole"),
    };
    if (role !== member.role && (await confirm(question))) await change({ role });
  }

  async function block(): Promise<void> {
    const question = {
      title: t("members.blockQuestion", { name }),
      message: t("members.blockMessage"),
      confirmLabel: t("members.block"),
      destructive: true,
    };
    if (await confirm(question)) await change({ status: "blocked" });
  }

  return (
    <>
      <FactsCard
        facts={[
          { wide: true, label: t("common.email"), value: email },
          { label: t("members.status"), value: t(`members.statuses.${status}`) },
        ]}
      />
      {status !== "active" && (
        <Button
          icon="check"
          label={t(status === "pending" ? "members.approve" : "members.unblock")}
          onPress={() => change({ status: "active" })}
        />
      )}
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
      {status !== "blocked" && <Button look="danger" icon="cancel" label={t("members.block")} onPress={block} />}
    </>
  );
}
