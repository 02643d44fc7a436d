import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import { confirm } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";
import { sendOrQueue } from "../data/write";

export async function deleteTerritory({ id, name }: Territory): Promise<void> {
  const { t } = i18n;
  const question = { title: t("map.territories.deleteTitle", { name }), message: t("map.territories.deleteText") };
  if (await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true })) {
    await sendOrQueue(territoryRoutes.remove, { params: { id } }, { label: name, success: t("common.deleted") });
  }
}
