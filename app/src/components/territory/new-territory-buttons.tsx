import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { Button } from "../common/button";

export function NewTerritoryButtons(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  return (
    <>
      <Button icon="vector-polygon" label={t("map.territories.draw")} onPress={() => open("TerritoryEditor")} />
      <Button look="quiet" icon="file-import-outline" label={t("map.add.import")} onPress={() => open("MapImport")} />
    </>
  );
}
