import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Defect, Facility, SafetyCheck } from "@waidkreis/contracts/schemas/facilities";
import { confirm } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";
import { dotted } from "../../utils/format";
import { sendOrQueue } from "../data/write";

/** A count of none may be stale, so it warns all the same. */
export function cancellationWarning(upcoming: number): string {
  return upcoming > 0 ? i18n.t("facilities.cancels", { count: upcoming }) : i18n.t("facilities.cancelsAny");
}

/** Yields whether the user went through with it. */
export async function deleteFacility({ id, name, reservable }: Facility, upcoming: number): Promise<boolean> {
  const { t } = i18n;
  const sure = await confirm({
    title: t("facilities.deleteTitle", { name }),
    message: `${t("facilities.deleteText")} ${reservable ? cancellationWarning(upcoming) : ""}`,
    confirmLabel: t("common.delete"),
    destructive: true,
  });
  if (sure) await sendOrQueue(facilityRoutes.remove, { params: { id } }, { label: name, success: t("common.deleted") });
  return sure;
}

export async function reopenFacility({ id, name }: Facility): Promise<void> {
  const { t } = i18n;
  const confirmLabel = t("facilities.closing.reopen");
  if (
    await confirm({
      title: t("facilities.closing.reopenTitle", { name }),
      message: t("facilities.closing.reopenText"),
      confirmLabel,
    })
  ) {
    const options = { label: dotted(name, confirmLabel), success: t("facilities.closing.reopened") };
    await sendOrQueue(facilityRoutes.update, { params: { id }, body: { closed: false } }, options);
  }
}

export async function clearDefect({ id, description }: Defect, confirmLabel: string): Promise<void> {
  const { t } = i18n;
  if (
    await confirm({
      title: t("facilities.defects.clearTitle"),
      message: t("facilities.defects.clearText"),
      confirmLabel,
    })
  ) {
    await sendOrQueue(
      facilityRoutes.clearDefect,
      { params: { id } },
      { label: description.slice(0, 80), success: t("facilities.defects.cleared") },
    );
  }
}

export async function removeCheck({ id }: SafetyCheck, label: string): Promise<void> {
  const { t } = i18n;
  if (
    await confirm({
      title: t("facilities.checks.removeTitle"),
      message: label,
      confirmLabel: t("common.delete"),
      destructive: true,
    })
  ) {
    await sendOrQueue(facilityRoutes.removeCheck, { params: { id } }, { label, success: t("common.deleted") });
  }
}
