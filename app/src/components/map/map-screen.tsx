import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import { useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hiddenLayersAtom } from "../../atoms/map-atoms";
import { useList } from "../../hooks/data/use-read";
import { useMapContent } from "../../hooks/map/use-map-content";
import { usePinFocus } from "../../hooks/map/use-pin-focus";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { facilityPin } from "../../utils/map/facility-pin";
import { Row } from "../common/layout";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { AdminMenu } from "./admin-menu";
import { LayerFilter } from "./layer-filter";
import { MainActions } from "./main-actions";
import { MapButton } from "./map-button";
import { MapCanvas } from "./map-canvas";
import { PinCard } from "./pin-card";

const UNSENT_MARK = { icon: "tray-arrow-up", color: "quiet" } as const;

function GroupMap({ territories, focus }: { territories: Territory[]; focus?: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const hidden = useAtomValue(hiddenLayersAtom);
  const { entries, takenNow } = useMapContent();
  const selected = entries.find(({ pin }) => pin.id === focus);
  const { steer, select } = usePinFocus(selected?.pin);

  const unsent = useQueued(facilityRoutes.create);
  const pins = useMemo(
    () => [
      ...entries
        .filter(({ pin, layer }) => pin.id === focus || !hidden.includes(layer))
        .map(({ pin }) => ({ ...pin, selected: pin.id === focus })),
      ...unsent.map(({ id, input }) => ({ ...facilityPin({ ...input.body, id }), warning: UNSENT_MARK })),
    ],
    [entries, hidden, focus, unsent],
  );
  const frame = useMemo(
    () => (territories.length > 0 ? territories.flatMap(({ polygon }) => polygon) : undefined),
    [territories],
  );
  const addAt = ({ lat, lng }: Point): void => open("FacilityEditor", { lat: lat.toFixed(6), lng: lng.toFixed(6) });

  return (
    <MapCanvas
      areas={territories}
      pins={pins}
      frame={frame}
      steer={steer}
      startsAtUser
      hasTallCard={Boolean(selected) || territories.length === 0}
      onPress={() => select()}
      onPinPress={({ id }) => (unsent.some((item) => item.id === id) ? open("Outbox") : select(id))}
      onLongPress={isAdmin ? addAt : undefined}
      top={
        <Row wrap justify="flex-end" style={styles.floating}>
          {isAdmin && <AdminMenu onAddAt={addAt} />}
          <MapButton icon="format-list-bulleted" label={t("facilities.title")} onPress={() => open("Facilities")} />
          <LayerFilter entries={entries} />
        </Row>
      }
      bottom={
        selected ? (
          <PinCard
            entry={selected}
            territoryName={territoryAt(territories, selected.pin)?.name}
            onClose={() => select()}
          />
        ) : (
          <MainActions hasTerritory={territories.length > 0} takenNow={takenNow} />
        )
      }
    />
  );
}

export function MapScreen({ focus }: { focus?: string }): ReactNode {
  const { t } = useTranslation();
  const read = useList(territoryRoutes.list);
  return (
    <Screen title={t("common.tabs.map")} fill={read.data !== undefined}>
      <Loaded read={read}>{(territories) => <GroupMap territories={territories} focus={focus} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { maxWidth: "100%", pointerEvents: "box-none" },
});
