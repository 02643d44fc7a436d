import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { newSafetyCheck, type Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { sendOrQueue } from "../../hooks/data/write";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { DayField } from "../common/fields/day-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { ListCard } from "../common/list-card";
import { FacilityDisc } from "./facility-card";
import { screenAboutFacility } from "./screen-about-facility";

function CheckForm({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { today } = useFormat();
  const label = dotted(t("facilities.checks.title"), facility.name);
  const form = useAppForm({
    schema: newSafetyCheck.refine(({ checkedOn }) => checkedOn <= today(), {
      path: ["checkedOn"],
      error: "checkInFuture",
    }),
    defaultValues: { facilityId: facility.id, checkedOn: today(), note: "" },
    onSubmit: (check, draft) =>
      sendOrQueue(
        facilityRoutes.recordCheck,
        { body: { ...check, id: draft.newId } },
        { label, success: t("common.saved"), draft },
      ).then(back),
  });

  return (
    <FormScreen title={t("facilities.checks.record")} form={form}>
      <ListCard
        leading={<FacilityDisc {...facility} />}
        title={facility.name}
        subtitle={t("facilities.checks.validity")}
      />
      <DayField control={form.control} name="checkedOn" label={t("facilities.checks.day")} />
      <TextField control={form.control} name="note" label={t("facilities.checks.note")} optional multiline />
    </FormScreen>
  );
}

export const RecordCheckScreen = screenAboutFacility(CheckForm);
