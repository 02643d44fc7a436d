import { useNavigation } from "@react-navigation/native";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { notify } from "../../atoms/feedback-atoms";
import { locate } from "../../hooks/map/use-own-position";
import { useNavigate } from "../../hooks/routing/use-navigate";
import type { StripAction } from "../common/action-strip";
import { AppText } from "../common/app-text";
import { Dialog } from "../common/dialog";
import { Icon } from "../common/icon";
import { Column, Row } from "../common/layout";
import { Touchable } from "../common/touchable";
import { MapButton } from "./map-button";

export function AdminMenu({ onAddAt }: { onAddAt(point: Point): void }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const navigation = useNavigation();
  const [shown, setShown] = useState(false);
  const title = t("map.add.title");

  async function addHere(): Promise<void> {
    notify(t("map.position.finding"));
    const position = await locate();
    // A fix can take half a minute, and must not replace a form that was opened meanwhile.
    if (!navigation.isFocused()) return;
    onAddAt(position);
    notify(t("map.position.found"));
  }

  const actions: (StripAction & { hint?: string })[] = [
    { icon: "crosshairs-gps", label: t("map.add.here"), onPress: addHere },
    {
      icon: "map-marker-plus-outline",
      label: t("map.add.elsewhere"),
      hint: t("map.add.longPress"),
      onPress: () => open("FacilityEditor"),
    },
    { icon: "vector-polygon", label: t("map.territories.draw"), onPress: () => open("TerritoryEditor") },
    {
      icon: "file-import-outline",
      label: t("map.add.import"),
      hint: "GPX, KML, KMZ, GeoJSON",
      onPress: () => open("MapImport"),
    },
    { icon: "pencil-outline", label: t("map.add.territories"), onPress: () => open("Territories") },
    { icon: "clipboard-check-outline", label: t("facilities.condition.title"), onPress: () => open("StandCondition") },
  ];

  return (
    <>
      <MapButton icon="map-marker-plus-outline" label={title} onPress={() => setShown(true)} />
      {shown && (
        <Dialog title={title} onClose={() => setShown(false)}>
          <Column gap="sm">
            {actions.map(({ icon, label, hint, onPress }) => (
              <Touchable
                key={label}
                onPress={() => {
                  setShown(false);
                  return onPress();
                }}
              >
                <Row gap="md">
                  <Icon name={icon} color="primary" />
                  <Column gap="none" grow>
                    <AppText variant="strong">{label}</AppText>
                    {hint ? <AppText variant="small">{hint}</AppText> : null}
                  </Column>
                </Row>
              </Touchable>
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}
