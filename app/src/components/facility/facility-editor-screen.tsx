import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { isStand } from "@waidkreis/contracts/rules/stand-condition";
import { point, type Point } from "@waidkreis/contracts/schemas/common";
import { facilityFields, facilityType, type Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { saveRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { attachmentList, attachmentsOf, keysOf } from "../../services/attachment";
import { ChoiceField } from "../common/fields/choice-field";
import { SwitchField } from "../common/fields/switch-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { RecordEditor } from "../common/record-editor";
import { PlaceField } from "../map/place-field";
import { AttachmentField } from "../media/attachment-field";
import { CancellationNote } from "./cancellation-note";

const schema = facilityFields
  .omit({ photoKeys: true, closed: true, closedReason: true })
  .extend({ photos: attachmentList });

function FacilityForm({ facility, place }: { facility?: Facility; place?: Point }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { id, type = "hide", name = "", description = "", reservable = true, photoKeys = [] } = facility ?? {};

  const form = useAppForm({
    schema,
    defaultValues: {
      type,
      name,
      description,
      reservable,
      lat: place?.lat,
      lng: place?.lng,
      photos: attachmentsOf(photoKeys),
    },
    async onSubmit({ photos, ...fields }, draft) {
      const body = { ...fields, photoKeys: keysOf(photos) };
      await saveRecord(facilityRoutes, facility, body, {
        label: body.name,
        draft,
        attachments: photos,
        together: ["lat", "lng"],
      });
      back();
    },
  });
  const { control } = form;
  const [chosenType, staysReservable] = useWatch({ control, name: ["type", "reservable"] });

  return (
    <FormScreen title={t(id ? "facilities.form.edit" : "facilities.form.new")} form={form}>
      <ChoiceField
        control={control}
        name="type"
        label={t("facilities.type")}
        options={facilityType.options.map((value) => ({
          value,
          label: t(`facilities.types.${value}`),
          icon: ICON_BY_FACILITY_TYPE[value],
        }))}
        onChosen={(chosen) => id ?? form.setValue("reservable", isStand({ type: chosen }))}
      />
      <TextField control={control} name="name" label={t("facilities.form.name")} />
      <PlaceField control={control} label={t("facilities.place")} icon={ICON_BY_FACILITY_TYPE[chosenType]} />
      <SwitchField
        control={control}
        name="reservable"
        label={t("facilities.form.reservable")}
        hint={t("facilities.form.reservableHint")}
      />
      {id && reservable && !staysReservable ? <CancellationNote facilityId={id} /> : null}
      <TextField
        control={control}
        name="description"
        label={t("facilities.description")}
        hint={t("facilities.form.descriptionHint")}
        optional
        multiline
      />
      <AttachmentField control={control} name="photos" label={t("facilities.photos")} optional />
    </FormScreen>
  );
}

export function FacilityEditorScreen({ id, lat, lng }: { id?: string; lat?: string; lng?: string }): ReactNode {
  const given = point.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
  return (
    <RecordEditor id={id} read={useRecord(facilityRoutes, id)}>
      {(facility) => <FacilityForm facility={facility} place={facility ?? given} />}
    </RecordEditor>
  );
}
