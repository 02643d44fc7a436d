import { seasonLabel, yearOfSeason } from "@waidkreis/contracts/rules/season";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentSeason } from "../../hooks/harvest/use-current-season";
import { useGroup } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";

/** Steps through the seasons, as far ahead as the next one, whose targets are set before it begins. */
export function SeasonSelect({ season, onChange }: { season: string; onChange(season: string): void }): ReactNode {
  const { t } = useTranslation();
  const group = useGroup();
  const year = yearOfSeason(season);
  const currentYear = yearOfSeason(useCurrentSeason());
  return (
    <Card padding="none">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("harvest.previousSeason")}
          onPress={() => onChange(seasonLabel(year - 1, group))}
        />
        <AppText variant="strong" aria-live="polite" center grow>
          {t("harvest.seasonNamed", { season })}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t("harvest.nextSeason")}
          disabled={year > currentYear}
          onPress={() => onChange(seasonLabel(year + 1, group))}
        />
      </Row>
    </Card>
  );
}
