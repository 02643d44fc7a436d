import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { harvestFacts, type HarvestFacts, type HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/common/use-format";
import { useList } from "../../../hooks/data/use-read";
import { useFactWording } from "../../../hooks/harvest/use-fact-wording";
import { dotted } from "../../../utils/format";
import { AppText } from "../../common/app-text";
import { ListCard } from "../../common/list-card";
import { Section } from "../../common/section";

const ICONS = { corrected: "pencil-outline", booked: "check", dismissed: "close", voided: "cancel" } as const;

/** Who changed what, oldest first. A report that was never changed shows nothing. */
export function ReportHistory({ report }: { report: HarvestReport }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const word = useFactWording();
  const revisions = useList(harvestRoutes.revisions, { params: { id: report.id } }).data ?? [];
  if (revisions.length === 0) return null;

  // A class is named by the species that the report had at the time, so whole states are worded.
  const stateBefore = (index: number): HarvestFacts =>
    revisions.slice(index).reduceRight<HarvestFacts>((facts, { before }) => ({ ...facts, ...before }), report);

  return (
    <Section title={t("harvest.history.title")}>
      {revisions.map((revision, index) => {
        const [before, after] = [word(stateBefore(index)), word({ ...stateBefore(index), ...revision.after })];
        return (
          <ListCard
            key={revision.id}
            icon={ICONS[revision.action]}
            title={t(`harvest.history.actions.${revision.action}`)}
            subtitle={dotted(revision.userName ?? t("harvest.deletedUser"), format.dayAndTime(revision.createdAt))}
          >
            {harvestFacts
              .keyof()
              .options.filter((fact) => fact in revision.after)
              .map((fact) => (
                <AppText
                  key={fact}
                >{`${t(`harvest.fields.${fact}`)}: ${before[fact] || "–"} → ${after[fact] || "–"}`}</AppText>
              ))}
          </ListCard>
        );
      })}
    </Section>
  );
}
