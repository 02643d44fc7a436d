import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMapBase } from "../../hooks/map/use-map-base";
import { Card } from "../common/card";
import { Section } from "../common/section";
import { Toggle } from "../common/toggle";

export function MapSettings(): ReactNode {
  const { t } = useTranslation();
  const { googleOffered, consent, setConsent } = useMapBase();
  if (!googleOffered) return null;
  return (
    <Section title={t("common.tabs.map")}>
      <Card>
        <Toggle
          label={t("map.google.setting")}
          hint={t("map.google.settingHint")}
          value={Boolean(consent)}
          onChange={setConsent}
        />
      </Card>
    </Section>
  );
}
