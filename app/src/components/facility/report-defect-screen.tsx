import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { newDefect, type Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { sendOrQueue } from "../../hooks/data/write";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { attachmentList, keysOf } from "../../services/attachment";
import { dotted } from "../../utils/format";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { ListCard } from "../common/list-card";
import { AttachmentField } from "../media/attachment-field";
import { FacilityDisc } from "./facility-card";
import { screenAboutFacility } from "./screen-about-facility";

const schema = newDefect.pick({ description: true }).extend({ photos: attachmentList });

function DefectForm({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const form = useAppForm({
    schema,
    defaultValues: { description: "", photos: [] },
    async onSubmit({ description, photos }, draft) {
      const body = { id: draft.newId, facilityId: facility.id, description, photoKeys: keysOf(photos) };
      const label = dotted(t("facilities.concerns.defective"), facility.name);
      await sendOrQueue(
        facilityRoutes.reportDefect,
        { body },
        { label, success: t("facilities.defects.reported"), draft, attachments: photos },
      );
      back();
    },
  });

  return (
    <FormScreen title={t("facilities.defects.report")} form={form} submitLabel={t("facilities.defects.send")}>
      <ListCard
        leading={<FacilityDisc {...facility} />}
        title={facility.name}
        subtitle={t("facilities.defects.whoSees")}
      />
      <TextField control={form.control} name="description" label={t("facilities.defects.what")} multiline />
      <AttachmentField control={form.control} name="photos" label={t("facilities.photos")} optional />
    </FormScreen>
  );
}

export const ReportDefectScreen = screenAboutFacility(DefectForm);
