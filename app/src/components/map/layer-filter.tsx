import { CONCERNS } from "@waidkreis/contracts/rules/stand-condition";
import { facilityType } from "@waidkreis/contracts/schemas/facilities";
import { useAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hiddenLayersAtom, type MapLayer } from "../../atoms/map-atoms";
import { FACILITY_COLORS, ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { SIGHTING_MARK, type MapEntry } from "../../hooks/map/use-map-content";
import type { PinMark } from "../../utils/map/scene";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";
import { Column, Row } from "../common/layout";
import { StatusTag } from "../common/status";
import { Toggle } from "../common/toggle";
import { FacilityTags } from "../facility/facility-tags";
import { MarkerFace } from "./bases/marker-face";
import { MapButton } from "./map-button";

const LAYERS: (PinMark & { layer: MapLayer })[] = [
  { layer: "taken", icon: "account-clock", color: "danger" },
  ...facilityType.options.map((layer) => ({
    layer,
    icon: ICON_BY_FACILITY_TYPE[layer],
    color: FACILITY_COLORS[layer],
  })),
  { layer: "sightings", ...SIGHTING_MARK },
];

/** Its button counts the kinds of pin that are hidden. Its list is also the map's key. */
export function LayerFilter({ entries }: { entries: MapEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [hidden, setHidden] = useAtom(hiddenLayersAtom);
  const [open, setOpen] = useState(false);
  const title = t("map.filter.title");
  const buttons = (
    <>
      <Button
        grow
        look="quiet"
        label={t("map.filter.all")}
        disabled={hidden.length === 0}
        onPress={() => setHidden([])}
      />
      <Button grow label={t("map.filter.done")} onPress={() => setOpen(false)} />
    </>
  );

  return (
    <>
      <MapButton icon="tune-variant" label={title} text={title} count={hidden.length} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)} buttons={buttons}>
          <Column gap="none">
            {LAYERS.map(({ layer, ...mark }) => (
              <Row key={layer}>
                <Column grow>
                  <Toggle
                    role="checkbox"
                    label={`${t(`map.filter.layers.${layer}`)} (${entries.filter((entry) => entry.layer === layer).length})`}
                    value={!hidden.includes(layer)}
                    onChange={(shown) =>
                      setHidden(shown ? hidden.filter((other) => other !== layer) : [...hidden, layer])
                    }
                  />
                </Column>
                <MarkerFace label={layer} {...mark} />
              </Row>
            ))}
          </Column>
          <AppText variant="label">{t("map.filter.key")}</AppText>
          <Column gap="xs">
            <Row wrap gap="xs">
              <StatusTag text={t("map.filter.takenNow")} tone="danger" icon="account" />
              <StatusTag text={t("map.filter.takenLater")} tone="warning" icon="clock-outline" />
            </Row>
            <FacilityTags concerns={[...CONCERNS]} />
          </Column>
        </Dialog>
      )}
    </>
  );
}
