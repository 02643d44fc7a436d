import { isOver } from "@waidkreis/contracts/rules/slots";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { usePlan } from "../../hooks/hunts/use-plan";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay, useUser } from "../../hooks/session/use-user";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { ListCard } from "../common/list-card";
import { Section } from "../common/section";

/** The stand plan in an event's detail. It shows for a driven hunt to come, and for any event that has a plan. */
export function PlanSection({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { open } = useNavigate();
  const user = useUser();
  const isAdmin = useMay("admin");
  const isToCome = !isOver(event, useNow());
  const { id } = event;
  const { data: seats } = usePlan(id);
  const first = seats?.[0];
  if (!seats || (!first && !(event.kind === "drivenHunt" && isToCome))) return null;

  const own = seats.find((seat) => seat.userId === user.id && !seat.guestName);
  return (
    <Section title={t("hunts.plan")}>
      {first ? (
        <ListCard
          icon={ICON_BY_FACILITY_TYPE.hide}
          title={own ? t("hunts.yourStandIs", { stand: own.facilityName }) : t("hunts.open")}
          subtitle={dotted(format.span(first), t("hunts.standCount", { count: seats.length }))}
          onPress={() => open("HuntPlan", { id })}
        />
      ) : (
        <AppText color="muted">{t("hunts.none")}</AppText>
      )}
      {isAdmin && isToCome && (
        <Button
          look="secondary"
          icon="map-marker-account-outline"
          label={t("hunts.assign")}
          onPress={() => open("EditHuntPlan", { id })}
        />
      )}
    </Section>
  );
}
