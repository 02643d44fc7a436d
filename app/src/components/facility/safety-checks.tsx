import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useList } from "../../hooks/data/use-read";
import { removeCheck } from "../../hooks/facility/facility-actions";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { Button } from "../common/button";
import { IconButton } from "../common/icon-button";
import { ListCard } from "../common/list-card";
import { Section } from "../common/section";
import { QueuedItems } from "../outbox/queued-items";

/** The record of a stand's yearly checks, for admins. */
export function SafetyChecks({ facility: { id, name } }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const checks = useList(facilityRoutes.listChecks, { query: { facilityId: id } }).data ?? [];
  const recorded = useQueued(facilityRoutes.recordCheck).filter(({ input }) => input.body.facilityId === id);
  const removed = useQueued(facilityRoutes.removeCheck).filter(({ input }) =>
    checks.some((check) => check.id === input.params.id),
  );

  return (
    <Section title={t("facilities.checks.title")}>
      <QueuedItems items={[...recorded, ...removed]} />
      {checks.map((check) => {
        const day = format.date(check.checkedOn);
        return (
          <ListCard
            key={check.id}
            icon="clipboard-check-outline"
            title={day}
            subtitle={dotted(check.authorName ?? t("facilities.deletedUser"), check.note)}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="muted"
                label={t("facilities.checks.remove", { day })}
                onPress={() => removeCheck(check, dotted(name, day))}
              />
            }
          />
        );
      })}
      <Button
        look="secondary"
        icon="plus"
        label={t("facilities.checks.record")}
        onPress={() => open("RecordCheck", { id })}
      />
    </Section>
  );
}
