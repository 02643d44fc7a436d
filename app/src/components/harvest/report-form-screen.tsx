import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../common/screen";

export function ReportFormScreen(_: { id?: string; status?: string }): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t("harvest.report")} />;
}
