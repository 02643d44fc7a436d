import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { calendarViewAtom } from "../../atoms/calendar-atoms";
import { useAgenda } from "../../hooks/calendar/use-agenda";
import { useMonth } from "../../hooks/calendar/use-month";
import { useFormat } from "../../hooks/common/use-format";
import { useList } from "../../hooks/data/use-read";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Chips } from "../common/chips";
import { EmptyState } from "../common/empty-state";
import { Row } from "../common/layout";
import { ListScreen } from "../common/list-screen";
import { MonthGrid } from "../common/month-grid";
import { Section } from "../common/section";
import { TitleRow } from "../common/title-row";
import { QueuedItems } from "../outbox/queued-items";
import { EventCard } from "./event-card";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const isAdmin = useMay("admin");
  const [view, setView] = useAtom(calendarViewAtom);
  const read = useList(eventRoutes.list);
  const queued = useQueued(eventRoutes.create, eventRoutes.update, eventRoutes.remove);
  const agenda = useAgenda(read.data);
  const month = useMonth(read.data);
  const inList = view === "list";
  const day = inList ? undefined : month.grid.selected;

  const header = (
    <>
      <TitleRow title={t("common.tabs.calendar")}>
        <Chips
          label={t("events.view")}
          value={view}
          onChange={setView}
          options={[
            { value: "list", label: t("events.list") },
            { value: "month", label: t("events.month") },
          ]}
        />
      </TitleRow>
      <QueuedItems items={queued} />
      {inList ? (
        <Row wrap>
          {agenda.hasPast && (
            <Button
              grow
              look="secondary"
              icon={agenda.showsPast ? "calendar-arrow-right" : "history"}
              label={t(agenda.showsPast ? "events.upcoming" : "events.past")}
              onPress={agenda.turn}
            />
          )}
          {!agenda.showsPast && (
            <Button
              grow
              look="secondary"
              icon="calendar-sync-outline"
              label={t("events.subscription.action")}
              onPress={() => open("CalendarSubscription")}
            />
          )}
        </Row>
      ) : (
        <Card padding="xs">
          <MonthGrid {...month.grid} />
        </Card>
      )}
    </>
  );

  const empty = inList ? (
    <EmptyState
      icon="calendar-blank-outline"
      title={t("events.empty.title")}
      text={t(isAdmin ? "events.empty.admin" : "events.empty.member")}
    />
  ) : (
    <AppText color="muted" center>
      {day ? t("events.empty.day", { date: format.date(day) }) : t("events.empty.month")}
    </AppText>
  );

  return (
    <ListScreen
      title={t("common.tabs.calendar")}
      read={{ ...read, data: read.data && (inList ? agenda.rows : month.rows) }}
      header={header}
      typeOf={({ heading }) => (heading ? "headed" : "plain")}
      renderItem={({ heading, event }) =>
        heading ? (
          <Section title={heading}>
            <EventCard event={event} />
          </Section>
        ) : (
          <EventCard event={event} />
        )
      }
      empty={empty}
      footer={
        isAdmin && <Button icon="plus" label={t("events.add")} onPress={() => open("EventForm", day ? { day } : {})} />
      }
    />
  );
}
