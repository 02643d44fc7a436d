import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { routeName } from "@waidkreis/contracts/routes/route";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { passOnRefused } from "../../hooks/harvest/pass-on-refused";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";

export function RefusedShotOffer({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  if (item.route !== routeName(harvestRoutes.create) || item.refusal?.code !== "targetExceeded") return null;
  return (
    <>
      <AppText>{t("harvest.passOn.explanation")}</AppText>
      <Button label={t("harvest.passOn.action")} onPress={() => passOnRefused(item)} />
    </>
  );
}
