import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { CONCERNS, isStand } from "@waidkreis/contracts/rules/stand-condition";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useList } from "../../hooks/data/use-read";
import { useConcerns } from "../../hooks/facility/use-concerns";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { Column, Row } from "../common/layout";
import { ListScreen } from "../common/list-screen";
import { FacilityCard } from "./facility-card";

/** What needs an admin's attention, gravest first, and then the stands that were never checked. */
export function StandConditionScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useList(facilityRoutes.list);
  const { defects, concernsAbout } = useConcerns();
  const all = read.data?.map((facility) => ({ ...facility, concerns: concernsAbout(facility) }));
  const rows = all && [
    ...CONCERNS.flatMap((concern) => all.filter(({ concerns }) => concerns[0] === concern)),
    ...all.filter((row) => row.concerns.length === 0 && isStand(row) && !row.checkedOn),
  ];

  function detailOf(facility: Facility): string | undefined {
    const { id, closedReason, checkedOn } = facility;
    const check = checkedOn
      ? t("facilities.checks.last", { day: format.date(checkedOn) })
      : t("facilities.checks.never");
    return (
      closedReason ||
      defects.find(({ facilityId }) => facilityId === id)?.description ||
      (isStand(facility) ? check : undefined)
    );
  }

  return (
    <ListScreen
      title={t("facilities.condition.title")}
      read={{ ...read, data: rows }}
      header={
        all && (
          <Card fill="sand" padding="lg">
            <Row wrap gap="md" justify="space-between">
              {CONCERNS.map((concern) => (
                <Column key={concern} gap="none">
                  <AppText variant="label">{t(`facilities.concerns.${concern}`)}</AppText>
                  <AppText variant="figure">{all.filter(({ concerns }) => concerns.includes(concern)).length}</AppText>
                </Column>
              ))}
            </Row>
          </Card>
        )
      }
      renderItem={(row) => <FacilityCard facility={row} detail={detailOf(row)} concerns={row.concerns} />}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t("facilities.condition.fine")}
          text={t("facilities.condition.fineText")}
        />
      }
    />
  );
}
