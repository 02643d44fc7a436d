import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { Button } from "../common/button";

export function ReportHarvestButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  return <Button icon="target" label={t("harvest.report")} onPress={() => open("ReportHarvest")} style={style} />;
}
