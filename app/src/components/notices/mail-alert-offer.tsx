import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { chooseMailAlerts } from "../../hooks/notices/use-notice-settings";
import { useUser } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { Row } from "../common/layout";
import { Note } from "../common/status";

/** Greets a newly approved member. The answer is stored with the account, so no device asks again. */
export function MailAlertOffer(): ReactNode {
  const { t } = useTranslation();
  const { mailAlerts, role } = useUser();
  if (mailAlerts !== null || role !== "member") return null;
  const answer = (yes: boolean): Promise<void> => chooseMailAlerts(yes, t("notices.offer.saved"));
  return (
    <Note
      icon="email-outline"
      title={t("notices.offer.title")}
      text={t("notices.offer.text", { limit: LIMITS.pushesPerDay })}
    >
      <Row wrap>
        <Button grow label={t("notices.offer.yes")} onPress={() => answer(true)} />
        <Button grow look="quiet" label={t("notices.offer.no")} onPress={() => answer(false)} />
      </Row>
    </Note>
  );
}
