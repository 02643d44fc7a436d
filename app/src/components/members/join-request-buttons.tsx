import { memberRoutes } from "@waidkreis/contracts/routes/members";
import type { Member } from "@waidkreis/contracts/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { confirm } from "../../atoms/feedback-atoms";
import { send } from "../../hooks/data/write";
import { Button } from "../common/button";
import { Row } from "../common/layout";

interface Props {
  member: Member;
  onDeclined?(): void;
  style?: StyleProp<ViewStyle>;
}

export function JoinRequestButtons({ member: { id, displayName: name }, onDeclined, style }: Props): ReactNode {
  const { t } = useTranslation();

  async function approveRequest(): Promise<void> {
    await send(memberRoutes.approve, { body: { ids: [id] } }, t("members.approved", { name }));
  }

  async function declineRequest(): Promise<void> {
    const question = {
      title: t("members.declineQuestion", { name }),
      message: t("members.declineMessage"),
      confirmLabel: t("members.decline"),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await send(memberRoutes.decline, { params: { id } }, t("members.declined"));
    onDeclined?.();
  }

  return (
    <Row wrap style={style}>
      <Button grow look="quiet" label={t("members.decline")} onPress={declineRequest} />
      <Button grow look="secondary" icon="check" label={t("members.approve")} onPress={approveRequest} />
    </Row>
  );
}
