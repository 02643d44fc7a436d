import type { AnswerOf, Route } from "@waidkreis/contracts/routes/route";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../constants/icons";
import { useFilePreview } from "../../hooks/imports/use-file-preview";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { FactsCard } from "../common/facts-card";
import { Progress } from "../common/progress";
import { Screen } from "../common/screen";
import { Note } from "../common/status";

const ICONS = {
  map: "map-plus",
  contacts: "card-account-phone-outline",
  members: "account-multiple-plus-outline",
} satisfies Record<string, IconName>;

/** What a review gets of the file that has been read. */
export interface ReadFile<Preview> {
  kind: keyof typeof ICONS;
  fileName: string;
  preview: Preview;
  pickAnother(): Promise<void>;
}

interface Props<R extends Route> {
  kind: keyof typeof ICONS;
  route: R;
  Review(file: ReadFile<AnswerOf<R>>): ReactNode;
}

/** Explains an import and asks for its file, then hands over to the review. */
export function ImportFlow<R extends Route>({ kind, route, Review }: Props<R>): ReactNode {
  const { t } = useTranslation();
  const { fileName = "", progress, preview, failure, pick } = useFilePreview(route);

  if (preview) return <Review kind={kind} fileName={fileName} preview={preview} pickAnother={pick} />;

  const reading = progress !== undefined;
  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      footer={<Button icon="folder-open-outline" label={t("imports.pick")} disabled={reading} onPress={pick} />}
    >
      {reading && (
        <Card padding="lg" gap="md">
          <AppText variant="strong">{fileName}</AppText>
          <Progress fraction={progress} label={t("imports.reading")} />
          <AppText variant="small">{t("imports.reading")}</AppText>
        </Card>
      )}
      {failure ? <Note tone="danger" title={fileName} text={failure} /> : null}
      {!fileName && (
        <EmptyState icon={ICONS[kind]} title={t(`imports.${kind}.invitation`)} text={t("imports.promise")} />
      )}
      <FactsCard
        facts={[
          {
            wide: true,
            label: t("imports.formats"),
            value: t(kind === "map" ? "imports.map.formats" : "imports.tables"),
          },
          { wide: true, label: t("imports.content"), value: t(`imports.${kind}.content`) },
        ]}
      />
    </Screen>
  );
}
