import { phoneNumbersIn } from "@waidkreis/contracts/rules/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { openOtherApp } from "../../services/other-apps";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Row } from "../common/layout";

interface Props {
  phone: string;
  email: string;
  /** Of the mail. */
  subject?: string;
}

export function ReachButtons({ phone, email, subject }: Props): ReactNode {
  const { t } = useTranslation();
  if (!phone && !email) return null;
  // The buttons show only the numbers, and "ab 18 Uhr" must not get lost.
  const hasRemark = /\p{L}/u.test(phone);
  return (
    <Row wrap>
      {hasRemark && (
        <AppText variant="small" style={styles.remark}>
          {phone}
        </AppText>
      )}
      {phoneNumbersIn(phone).map(({ label, digits }, index) => (
        <Button
          key={index}
          grow
          look="secondary"
          icon="phone-outline"
          label={label}
          aria-label={t("contacts.call", { number: label })}
          onPress={() => openOtherApp(`tel:${digits}`, t("contacts.cannotCall"))}
        />
      ))}
      {email ? (
        <Button
          grow
          look="secondary"
          icon="email-outline"
          label={email}
          aria-label={t("contacts.write", { email })}
          onPress={() =>
            openOtherApp(
              `mailto:${email}${subject ? `?subject=${encodeURIComponent(subject)}` : ""}`,
              t("contacts.cannotWrite"),
            )
          }
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ remark: { width: "100%" } });
