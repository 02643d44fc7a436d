import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { inviteLink, readableCode } from "@waidkreis/contracts/rules/invite-code";
import { invitee } from "@waidkreis/contracts/schemas/members";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { confirm, notify } from "../../atoms/feedback-atoms";
import { servicesAtom } from "../../atoms/services-atoms";
import { SPACE } from "../../constants/theme";
import { send } from "../../hooks/data/write";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { changeAccount } from "../../hooks/session/account-actions";
import { useGroup } from "../../hooks/session/use-user";
import { shareText } from "../../hooks/common/share-text";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { TextField } from "../common/fields/text-field";
import { FormSubmit } from "../common/form-screen";
import { Column } from "../common/layout";
import { ListCard } from "../common/list-card";
import { Screen } from "../common/screen";
import { Section } from "../common/section";

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const { name, inviteCode } = useGroup();
  const link = inviteLink(useAtomValue(servicesAtom).serverUrl, inviteCode ?? "");
  const code = readableCode(inviteCode ?? "");
  const form = useAppForm({
    schema: invitee,
    defaultValues: { email: "" },
    async onSubmit(person) {
      const { invited } = await send(memberRoutes.invite, { body: { items: [person] } });
      notify(t(invited > 0 ? "members.invite.mailed" : "members.invite.skipped", { email: person.email }));
      form.reset();
    },
  });

  async function replaceCode(): Promise<void> {
    const question = {
      title: t("members.invite.replaceQuestion"),
      message: t("members.invite.replaceMessage"),
      confirmLabel: t("members.invite.replace"),
    };
    if (await confirm(question)) await changeAccount(groupRoutes.replaceCode, {}, t("members.invite.replaced"));
  }

  return (
    <Screen title={t("members.invite.title")}>
      <Card padding="lg" gap="md">
        <Column gap="sm" align="center">
          <AppText variant="label">{t("members.code")}</AppText>
          <AppText variant="figure" selectable center>
            {code}
          </AppText>
          <View accessible role="img" aria-label={t("members.invite.qrCode")}>
            <QRCode value={link} size={200} quietZone={SPACE.lg} />
          </View>
          <AppText variant="small" center>
            {t("members.invite.hint")}
          </AppText>
        </Column>
        <Button
          icon="share-variant-outline"
          label={t("members.invite.share")}
          onPress={() => shareText(t("members.invite.message", { name, link, code }))}
        />
        <Button look="quiet" icon="autorenew" label={t("members.invite.replace")} onPress={replaceCode} />
      </Card>
      <Section title={t("members.invite.byMail")}>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t("common.email")}
          onSubmitEditing={() => form.submit()}
        />
        <FormSubmit form={form} submitLabel={t("members.invite.send")} />
        <ListCard
          icon="file-table-outline"
          title={t("imports.members.title")}
          subtitle={t("members.invite.fromList")}
          onPress={() => open("MemberImport")}
        />
      </Section>
    </Screen>
  );
}
