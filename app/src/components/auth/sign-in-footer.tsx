import { legalPage } from "@waidkreis/contracts/schemas/operations";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageAtom } from "../../atoms/preference-atoms";
import { SPACE } from "../../constants/theme";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Row } from "../common/layout";
import { Touchable } from "../common/touchable";

export function SignInFooter(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const [language, setLanguage] = useAtom(languageAtom);
  const other = language === "de" ? "en" : "de";
  const links = [
    ...legalPage.options.map((page) => ({ label: t(`account.legal.${page}`), onPress: () => open("Legal", { page }) })),
    { label: t(`account.languages.${other}`), onPress: () => setLanguage(other) },
  ];
  return (
    <Row wrap gap="none" justify="center">
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={{ paddingHorizontal: SPACE.sm }}>
          <AppText variant="smallStrong" color="quiet">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
