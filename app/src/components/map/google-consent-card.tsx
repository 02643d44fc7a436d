import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Row } from "../common/layout";
import { MapPanel } from "./map-panel";

export function GoogleConsentCard({ onAnswer }: { onAnswer(agreed: boolean): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MapPanel>
      <AppText variant="strong">{t("map.google.title")}</AppText>
      <AppText variant="small">{t("map.google.text")}</AppText>
      <Row wrap>
        <Button grow look="secondary" label={t("map.google.decline")} onPress={() => onAnswer(false)} />
        <Button grow look="secondary" label={t("map.google.agree")} onPress={() => onAnswer(true)} />
      </Row>
    </MapPanel>
  );
}
