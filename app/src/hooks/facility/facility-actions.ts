import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Defect, Facility, SafetyCheck } from "@waidkreis/contracts/schemas/facilities";
import { confirm } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";
import { dotted } from "../../utils/format";
import { deleteRecord } from "../data/record-writes";
import { sendOrQueue } from "../data/write";

/** A count of none may be stale, so it warns all the same. */
export function cancellationWarning(upcoming: number): string {
  return upcoming > 0 ? i18n.t("facilities.cancels", { count: upcoming }) : i18n.t("facilities.cancelsAny");
}

/** Resolves to whether the user confirmed. */
export function deleteFacility({ id, name, reservable }: Facility, upcoming: number): Promise<boolean> {
  const { t } = i18n;
  return deleteRecord(facilityRoutes, id, {
    label: name,
    title: t("facilities.deleteTitle", { name }),
    message: `${t("facilities.deleteText")} ${reservable ? cancellationWarning(upcoming) : ""}`,
  });
}

export async function reopenFacility({ id, name }: Facility): Promise<void> {
  const { t } = i18n;
  const confirmLabel = t("facilities.closing.reopen");
  const isConfirmed = await confirm({
    title: t("facilities.closing.reopenTitle", { name }),
    message: t("facilities.closing.reopenText"),
    confirmLabel,
  });
  if (!isConfirmed) return;
  const options = { label: dotted(name, confirmLabel), success: t("facilities.closing.reopened") };
  await sendOrQueue(facilityRoutes.update, { params: { id }, body: { closed: false } }, options);
}

export async function clearDefect({ id, description }: Defect, confirmLabel: string): Promise<void> {
  const { t } = i18n;
  const isConfirmed = await confirm({
    title: t("facilities.defects.clearTitle"),
    message: t("facilities.defects.clearText"),
    confirmLabel,
  });
  if (!isConfirmed) return;
  const options = { label: description.slice(0, 80), success: t("facilities.defects.cleared") };
  await sendOrQueue(facilityRoutes.clearDefect, { params: { id } }, options);
}

export function removeCheck({ id }: SafetyCheck, label: string): Promise<boolean> {
  const title = i18n.t("facilities.checks.removeTitle");
  return deleteRecord({ remove: facilityRoutes.removeCheck }, id, { label, title, message: label });
}
