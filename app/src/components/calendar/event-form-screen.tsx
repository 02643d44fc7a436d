import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { EVENT_KINDS, type GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { saveRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { blankEventValues, endsNextDay, eventFormSchema, valuesOfEvent } from "../../utils/event-form";
import { kindLook } from "../../utils/event-wording";
import { ClockField } from "../common/fields/clock-field";
import { DayField } from "../common/fields/day-field";
import { OpenChoiceField } from "../common/fields/open-choice-field";
import { SwitchField } from "../common/fields/switch-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { Row } from "../common/layout";
import { RecordEditor } from "../common/record-editor";

export function EventFormScreen({ id, day = "" }: { id?: string; day?: string }): ReactNode {
  return (
    <RecordEditor id={id} read={useRecord(eventRoutes, id)}>
      {(event) => <EventForm event={event} day={day} />}
    </RecordEditor>
  );
}

function EventForm({ event, day }: { event?: GroupEvent; day: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { timeZone } = useFormat();
  const form = useAppForm({
    schema: eventFormSchema(timeZone),
    defaultValues: event ? valuesOfEvent(event, timeZone) : blankEventValues(day),
    onSubmit: (body, draft) =>
      saveRecord(eventRoutes, event, body, { label: body.title, draft, together: ["start", "end", "allDay"] }).then(
        back,
      ),
  });
  const { control } = form;
  const values = useWatch({ control });
  const kinds = EVENT_KINDS.map((value) => ({ value, ...kindLook(value, t) }));

  function suggestTitle(kind: string): void {
    if (!values.title || kinds.some(({ label }) => label === values.title))
      form.setValue("title", kindLook(kind, t).label, { shouldValidate: Boolean(kind) });
  }

  return (
    <FormScreen title={t(event ? "events.edit" : "events.add")} form={form}>
      <OpenChoiceField
        control={control}
        name="kind"
        label={t("events.kind")}
        options={kinds}
        otherLabel={t("events.otherKind")}
        otherPrompt={t("events.otherKindPrompt")}
        onChosen={suggestTitle}
      />
      <TextField control={control} name="title" label={t("events.name")} />
      <Row wrap align="flex-start" gap="md">
        <DayField control={control} name="firstDay" label={t("events.firstDay")} grow />
        <DayField control={control} name="lastDay" label={t("events.lastDay")} optional grow />
      </Row>
      <SwitchField control={control} name="allDay" label={t("events.allDay")} />
      {!values.allDay && (
        <Row wrap align="flex-start" gap="md">
          <ClockField control={control} name="startClock" label={t("events.start")} grow />
          <ClockField
            control={control}
            name="endClock"
            label={t("events.end")}
            hint={endsNextDay(values) ? t("events.endsNextDay") : undefined}
            grow
          />
        </Row>
      )}
      <TextField control={control} name="place" label={t("events.place")} optional />
      <TextField control={control} name="description" label={t("events.description")} multiline optional />
    </FormScreen>
  );
}
