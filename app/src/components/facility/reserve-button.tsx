import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { Button } from "../common/button";

export function ReserveButton({ facilityId }: { facilityId: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  return (
    <Button
      grow
      icon="calendar-clock"
      label={t("reservations.reserve")}
      onPress={() => open("Reserve", { facilityId })}
    />
  );
}
