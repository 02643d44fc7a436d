import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { markedSeats } from "@waidkreis/contracts/rules/hunt-plan";
import { isOver } from "@waidkreis/contracts/rules/slots";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { useNow } from "../../hooks/common/use-now";
import { useList, useRecord } from "../../hooks/data/use-read";
import { usePlan } from "../../hooks/hunts/use-plan";
import { shareServed } from "../../hooks/media/share-file";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { Row } from "../common/layout";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { PlanView } from "./plan-view";

export function HuntPlanScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const now = useNow();
  const event = useRecord(eventRoutes, id);
  const plan = usePlan(id);
  const facilities = useList(facilityRoutes.list);
  const seats = useMemo(
    () => plan.data && facilities.data && markedSeats(plan.data, facilities.data),
    [plan.data, facilities.data],
  );

  const mayEdit = isAdmin && event.data && !isOver(event.data, now);
  const mayPrint = event.data && Boolean(seats?.length);
  const print = (): Promise<void> =>
    shareServed(huntRoutes.printPlan, { params: { id } }, `${t("hunts.plan")} ${event.data?.title}.pdf`);
  const footer = (mayEdit || mayPrint) && (
    <Row wrap>
      {mayEdit && (
        <Button
          grow
          look="secondary"
          icon="pencil-outline"
          label={t("common.edit")}
          onPress={() => open("EditHuntPlan", { id })}
        />
      )}
      {mayPrint && <Button grow look="secondary" icon="printer-outline" label={t("hunts.print")} onPress={print} />}
    </Row>
  );

  return (
    <Screen title={t("hunts.plan")} footer={footer}>
      <Loaded read={event}>
        {({ title }) => (
          <Loaded read={{ ...(plan.data ? facilities : plan), data: seats }}>
            {(all) =>
              all.length > 0 ? (
                <PlanView title={title} seats={all} />
              ) : (
                <EmptyState icon={ICON_BY_FACILITY_TYPE.hide} title={title} text={t("hunts.none")} />
              )
            }
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
