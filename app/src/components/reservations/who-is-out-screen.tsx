import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWhoIsOut } from "../../hooks/reservations/use-occupancy";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { Avatar } from "../common/avatar";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { ListCard } from "../common/list-card";
import { ListScreen } from "../common/list-screen";
import { Section } from "../common/section";
import { StatusTag } from "../common/status";

export function WhoIsOutScreen(): ReactNode {
  const { t } = useTranslation();
  const { open, openTab } = useNavigate();
  const words = useReservationWords();
  const read = useWhoIsOut();
  const rows = read.data?.map((held, index, all) => ({ ...held, leads: held.state !== all[index - 1]?.state }));
  return (
    <ListScreen
      title={t("reservations.out.title")}
      read={{ ...read, data: rows }}
      typeOf={({ leads }) => String(leads)}
      renderItem={(held) => {
        const card = (
          <ListCard
            leading={<Avatar name={held.guestName ?? held.userName} />}
            title={words.holder(held)}
            subtitle={held.facilityName}
            onPress={() => openTab("Map", { focus: held.facilityId })}
          >
            <StatusTag tone={held.tone} icon={held.icon} text={held.hours} />
          </ListCard>
        );
        return held.leads ? <Section title={t(`reservations.out.${held.state}`)}>{card}</Section> : card;
      }}
      empty={
        <EmptyState icon="binoculars" title={t("reservations.out.empty")} text={t("reservations.out.emptyText")} />
      }
      footer={
        <Button icon="chart-timeline" label={t("reservations.findStand")} onPress={() => open("StandTimeline")} />
      }
    />
  );
}
