import { getDistance } from "geolib";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import type { MapEntry } from "../../hooks/map/use-map-content";
import { useOwnPosition } from "../../hooks/map/use-own-position";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { writeDistance } from "../../utils/map/coordinates";
import { canReserve } from "@waidkreis/contracts/rules/slots";
import { PostCard } from "../board/post-card";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { IconButton } from "../common/icon-button";
import { Column, Row } from "../common/layout";
import { FacilityDisc } from "../facility/facility-card";
import { FacilityTags } from "../facility/facility-tags";
import { ReserveButton } from "../facility/reserve-button";
import { Picture } from "../media/picture";
import { MapPanel } from "./map-panel";

interface Props<Entry = MapEntry> {
  entry: Entry;
  territoryName: string | undefined;
  onClose(): void;
}

function FacilityBrief({ entry, territoryName, onClose }: Props<Extract<MapEntry, { facility: unknown }>>): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const position = useOwnPosition();
  const { facility, concerns, occupancy } = entry;
  const [photo] = facility.photoKeys;
  const away = position && t("map.away", { distance: writeDistance(getDistance(position, entry.pin, 10), format) });

  return (
    <MapPanel>
      <Row gap="md" align="flex-start">
        {photo ? <Picture of={photo} style={styles.photo} /> : <FacilityDisc {...facility} />}
        <Column gap="none" grow>
          <AppText variant="heading" numberOfLines={2}>
            {facility.name}
          </AppText>
          <AppText variant="small" numberOfLines={2}>
            {dotted(t(`facilities.types.${facility.type}`), territoryName, away)}
          </AppText>
        </Column>
        <IconButton icon="close" color="muted" label={t("common.close")} onPress={onClose} style={styles.close} />
      </Row>
      <FacilityTags concerns={concerns} occupancy={occupancy} />
      <Row wrap>
        <Button grow look="secondary" label={t("map.details")} onPress={() => open("Facility", { id: facility.id })} />
        {canReserve(facility) && <ReserveButton facilityId={facility.id} />}
      </Row>
    </MapPanel>
  );
}

/** Rises for the tapped pin. */
export function PinCard({ entry, ...props }: Props): ReactNode {
  const [drop] = useState(() => new Animated.Value(2 * SPACE.xl));

  useEffect(() => {
    Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== "web" }).start();
  }, [drop]);

  return (
    <Animated.View
      role="region"
      aria-label={entry.pin.label}
      aria-live="polite"
      style={{ transform: [{ translateY: drop }] }}
    >
      {"facility" in entry ? (
        <FacilityBrief entry={entry} {...props} />
      ) : (
        <MapPanel padding="none">
          <PostCard post={entry.sighting} />
        </MapPanel>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: RADIUS },
  close: { margin: -SPACE.sm, marginLeft: -SPACE.md },
});
