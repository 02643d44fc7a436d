import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { legalPage } from "@waidkreis/contracts/schemas/operations";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { languageAtom } from "../../atoms/preference-atoms";
import { useRead } from "../../hooks/data/use-read";
import { useMay } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";

export function LegalScreen(params: { page: string }): ReactNode {
  const { t } = useTranslation();
  const page = legalPage.catch("imprint").parse(params.page);
  const language = useAtomValue(languageAtom);
  const read = useRead(operationRoutes.legal, { params: { page }, query: { language } });
  // Before sign-in the screens run under the system's bars.
  const signedIn = useMay("account");
  return (
    <SafeAreaView edges={signedIn ? [] : undefined} style={{ flex: 1 }}>
      <Screen title={t(`account.legal.${page}`)}>
        <Loaded read={read}>
          {({ blocks }) => (
            <Card padding="lg" gap="md">
              {blocks.map(({ heading, text }, index) => (
                <AppText
                  key={index}
                  variant={heading ? "heading" : "body"}
                  role={heading ? "heading" : undefined}
                  selectable
                >
                  {text}
                </AppText>
              ))}
            </Card>
          )}
        </Loaded>
      </Screen>
    </SafeAreaView>
  );
}
