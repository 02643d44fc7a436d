import type { ImportProblem } from "@waidkreis/contracts/schemas/imports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Column } from "../common/layout";
import { Note } from "../common/status";

const SHOWN_FIRST = 3;
const SHOWN_NEXT = 50;

export function ProblemNote({ problems }: { problems: ImportProblem[] }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_FIRST);

  if (problems.length === 0) return null;

  return (
    <Note tone="warning" text={t("imports.problemCount", { count: problems.length })}>
      {problems.slice(0, shown).map(({ code, name, row, value }, index) => (
        <Column key={index} gap="none">
          <AppText variant="strong">{dotted(row !== undefined && t("imports.row", { row }), name)}</AppText>
          <AppText>{t(`imports.problems.${code}`, { value })}</AppText>
        </Column>
      ))}
      {problems.length > shown && (
        <Button look="quiet" label={t("imports.moreProblems")} onPress={() => setShown(shown + SHOWN_NEXT)} />
      )}
    </Note>
  );
}
