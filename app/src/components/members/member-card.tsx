import { memberRoutes } from "@waidkreis/contracts/routes/members";
import type { Member } from "@waidkreis/contracts/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { SPACE } from "../../constants/theme";
import { send } from "../../hooks/data/write";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { Avatar } from "../common/avatar";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { StatusTag } from "../common/status";
import { AppText } from "../common/app-text";

/** Someone who asks to join can be approved or declined right on the card. */
export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const { id, displayName: name, email, role, status } = member;

  async function decline(): Promise<void> {
    const question = {
      title: t("members.declineQuestion", { name }),
      message: t("members.declineMessage"),
      confirmLabel: t("members.decline"),
      destructive: true,
    };
    if (await confirm(question)) await send(memberRoutes.decline, { params: { id } }, t("members.declined"));
  }

  return (
    <Card padding="none" gap="none" role="group" aria-label={name}>
      <ListCard leading={<Avatar name={name} />} title={name} onPress={() => open("Member", { id })}>
        <AppText variant="small" numberOfLines={status === "pending" ? undefined : 1}>
          {status === "pending" ? email : dotted(t(`members.roles.${role}`), email)}
        </AppText>
        {status !== "active" && (
          <StatusTag
            tone={status === "pending" ? "warning" : "danger"}
            icon={status === "pending" ? "timer-sand" : "cancel"}
            text={t(`members.statuses.${status}`)}
          />
        )}
      </ListCard>
      {status === "pending" && (
        <Row wrap style={{ padding: SPACE.md, paddingTop: 0 }}>
          <Button grow look="quiet" label={t("members.decline")} onPress={decline} />
          <Button
            grow
            look="secondary"
            icon="check"
            label={t("members.approve")}
            onPress={() => send(memberRoutes.approve, { body: { ids: [id] } }, t("members.approved", { name }))}
          />
        </Row>
      )}
    </Card>
  );
}
