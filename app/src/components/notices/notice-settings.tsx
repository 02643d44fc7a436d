import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { pushTopic } from "@waidkreis/contracts/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { chooseMailAlerts, followTopic, useSystemAlertsBlocked } from "../../hooks/notices/use-notice-settings";
import { useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { Toggle } from "../common/toggle";

export function NoticeSettings(): ReactNode {
  const { t } = useTranslation();
  const { pushOptIns, mailAlerts, email } = useUser();
  const blocked = useSystemAlertsBlocked();
  return (
    <Section title={t("notices.title")}>
      {blocked && (
        <Note tone="warning" icon="bell-off-outline" text={t("notices.settings.blocked")}>
          <Button look="quiet" label={t("notices.settings.unblock")} onPress={() => Linking.openSettings()} />
        </Note>
      )}
      <Card gap="xs">
        {pushTopic.options.map((topic) => (
          <Toggle
            key={topic}
            label={t(`notices.topics.${topic}`)}
            value={pushOptIns.includes(topic)}
            onChange={(follow) => followTopic(topic, follow)}
          />
        ))}
        <AppText variant="small">{t("notices.settings.cap", { limit: LIMITS.pushesPerDay })}</AppText>
      </Card>
      <Card gap="xs">
        <Toggle label={t("notices.settings.mail")} value={Boolean(mailAlerts)} onChange={chooseMailAlerts} />
        <AppText variant="small">{t("notices.settings.mailHint", { email })}</AppText>
      </Card>
    </Section>
  );
}
