import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { addToDeviceCalendar } from "../../hooks/calendar/device-calendar";
import { useFormat } from "../../hooks/common/use-format";
import { deleteRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useQueuedForRecord } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { kindLook, whenOf } from "../../utils/event-wording";
import { ActionStrip } from "../common/action-strip";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { FactsCard } from "../common/facts-card";
import { Column } from "../common/layout";
import { LinkedText } from "../common/linked-text";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { StatusTag } from "../common/status";
import { PlanSection } from "../hunts/plan-section";
import { QueuedItems } from "../outbox/queued-items";
import { ReplyCard } from "./reply-card";

export function EventScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRecord(eventRoutes, id);
  const queued = useQueuedForRecord(id, eventRoutes.update, eventRoutes.remove);
  return (
    <Screen title={t("events.event")}>
      <QueuedItems items={queued} />
      <Loaded read={read}>{(event) => <EventDetail event={event} />}</Loaded>
    </Screen>
  );
}

function EventDetail({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const openRecordForm = useOpenRecordForm();
  const format = useFormat();
  const isAdmin = useMay("admin");
  const { id, title, description } = event;
  const kind = kindLook(event.kind, t);

  async function remove(): Promise<void> {
    const question = { title: t("events.deleteTitle"), message: t("events.deleteMessage", { title }) };
    if (await deleteRecord(eventRoutes, id, { ...question, label: title })) back();
  }

  return (
    <>
      <Column gap="xs">
        {kind.label && kind.label !== title ? <StatusTag icon={kind.icon} text={kind.label} /> : null}
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
      </Column>
      <FactsCard
        facts={[
          { label: t("events.when"), value: whenOf(event, format, t), wide: true },
          { label: t("events.place"), value: event.place, wide: true },
        ]}
      />
      <ReplyCard event={event} />
      <Button
        look="secondary"
        icon="calendar-plus"
        label={t("events.toDevice")}
        onPress={() => addToDeviceCalendar(event, format.timeZone)}
      />
      {isAdmin && (
        <ActionStrip
          actions={[
            { icon: "pencil-outline", label: t("common.edit"), onPress: () => openRecordForm("EventForm", id) },
            { icon: "trash-can-outline", label: t("common.delete"), onPress: remove, danger: true },
          ]}
        />
      )}
      <PlanSection event={event} />
      {description ? (
        <Section title={t("events.description")}>
          <Card padding="lg">
            <LinkedText text={description} />
          </Card>
        </Section>
      ) : null}
    </>
  );
}
