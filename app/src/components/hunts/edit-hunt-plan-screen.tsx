import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { canReserve } from "@waidkreis/contracts/rules/slots";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useList, useRead } from "../../hooks/data/use-read";
import { useStands } from "../../hooks/reservations/use-stands";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { NoStandsState } from "../reservations/no-stands-state";
import { PlanForm } from "./plan-form";

export function EditHuntPlanScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const plan = useRead(huntRoutes.plan, { params: { id } });
  const replies = useList(eventRoutes.replies, { params: { id } });
  const stands = useStands();
  const open = useMemo(() => stands.data?.filter(canReserve) ?? [], [stands.data]);

  if (plan.data && replies.data && open.length > 0)
    return <PlanForm eventId={id} plan={plan.data} replies={replies.data} stands={open} />;
  return (
    <Screen title={t("hunts.assign")}>
      <Loaded<unknown> read={[plan, replies].find(({ data }) => !data) ?? stands}>{() => <NoStandsState />}</Loaded>
    </Screen>
  );
}
