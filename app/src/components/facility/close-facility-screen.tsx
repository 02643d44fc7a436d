import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { facilityFields, type Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { sendOrQueue } from "../../hooks/data/write";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { ListCard } from "../common/list-card";
import { CancellationNote } from "./cancellation-note";
import { FacilityDisc } from "./facility-card";
import { screenAboutFacility } from "./screen-about-facility";

function ClosingForm({ facility: { id, type, name, reservable } }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const label = t("facilities.closing.title", { name });
  const form = useAppForm({
    schema: facilityFields.pick({ closed: true, closedReason: true }),
    defaultValues: { closed: true, closedReason: "" },
    onSubmit: (body, draft) =>
      sendOrQueue(
        facilityRoutes.update,
        { params: { id }, body },
        { label, success: t("facilities.closing.done"), draft },
      ).then(back),
  });

  return (
    <FormScreen title={t("facilities.closing.heading")} form={form} submitLabel={t("facilities.closing.close")}>
      <ListCard
        leading={<FacilityDisc type={type} name={name} />}
        title={name}
        subtitle={t("facilities.closing.reasonHint")}
      />
      <TextField control={form.control} name="closedReason" label={t("facilities.closing.reason")} optional />
      {reservable && <CancellationNote facilityId={id} />}
    </FormScreen>
  );
}

export const CloseFacilityScreen = screenAboutFacility(ClosingForm);
