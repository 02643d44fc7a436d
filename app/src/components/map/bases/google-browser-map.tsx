/// <reference types="google.maps" />
import { AdvancedMarker, APIProvider, Map, Polygon, Polyline, useMap, type MapEvent } from "@vis.gl/react-google-maps";
import { wound } from "@waidkreis/contracts/rules/polygon";
import { atom, useAtomValue } from "jotai";
import { memo, useEffect, useRef, type ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { store } from "../../../atoms/store";
import { useColors } from "../../../hooks/common/use-colors";
import { ZOOM, type Camera } from "../../../utils/map/projection";
import { layerOf, takesTaps, type GoogleAccess, type GoogleMapProps, type PaintedArea } from "../../../utils/map/scene";
import { MarkerFace } from "./marker-face";

type Props = GoogleMapProps & { access: GoogleAccess };

// Google tells of a refused key only by calling this global function.
const keyRefusedAtom = atom(false);
Object.assign(window, { gm_authFailure: () => store.set(keyRefusedAtom, true) });

// The provider tries to load again whenever one of these two changes, so they must not be made while rendering.
const LIBRARIES = ["marker"];
const keepSketch = (): void => undefined;

const Area = memo(function Area({ polygon, holes, stroke, tint }: PaintedArea): ReactNode {
  // Google cuts out only those rings that run against the boundary.
  const paths = [wound(polygon, "clockwise"), ...holes.map((hole) => wound(hole, "anticlockwise"))];
  return (
    <Polygon
      paths={paths}
      strokeColor={stroke}
      strokeWeight={3}
      fillColor={tint}
      fillOpacity={0.15}
      clickable={false}
    />
  );
});

function Tiles(props: Props): ReactNode {
  const { camera, areas, faults, markers, access, satellite, onTiles, onCamera } = props;
  const { onPress, onLongPress, onMarkerPress, onPinDrag, onPinDrop } = props;
  const colors = useColors();
  const { dark } = useTheme();
  const map = useMap();
  const reported = useRef<Camera>(undefined);

  useEffect(() => {
    const { zoom, ...center } = camera;
    if (camera !== reported.current) map?.moveCamera({ center, zoom });
  }, [map, camera]);

  function report(event: MapEvent): void {
    const [centre, zoom] = [event.map.getCenter(), event.map.getZoom()];
    if (!centre || zoom === undefined) return;
    reported.current = { lat: centre.lat(), lng: centre.lng(), zoom };
    onCamera(reported.current);
  }

  return (
    <Map
      mapId={access.mapId}
      mapTypeId={satellite ? "hybrid" : "roadmap"}
      colorScheme={dark ? "DARK" : "LIGHT"}
      defaultCenter={{ lat: camera.lat, lng: camera.lng }}
      defaultZoom={camera.zoom}
      minZoom={ZOOM.min}
      maxZoom={ZOOM.max}
      isFractionalZoomEnabled
      headingInteractionEnabled={false}
      tiltInteractionEnabled={false}
      gestureHandling="greedy"
      disableDefaultUI
      scaleControl
      clickableIcons={false}
      onTilesLoaded={() => onTiles(true)}
      onIdle={report}
      onClick={({ detail }) => detail.latLng && onPress?.(detail.latLng)}
      onContextmenu={({ detail }) => detail.latLng && onLongPress?.(detail.latLng)}
    >
      {areas.map((area) => (
        <Area key={area.id} {...area} />
      ))}
      {faults.map((line, index) => (
        <Polyline key={index} path={line} strokeColor={colors.danger} strokeWeight={6} zIndex={1} clickable={false} />
      ))}
      {markers.map(({ id, lat, lng, ...face }) => (
        <AdvancedMarker
          key={id}
          position={{ lat, lng }}
          title={face.label}
          anchorLeft="-50%"
          anchorTop="-50%"
          zIndex={layerOf(face)}
          onClick={onMarkerPress && takesTaps(face) ? () => onMarkerPress(id) : undefined}
          draggable={face.look === "handle"}
          onDrag={({ latLng }) => latLng && onPinDrag?.(id, latLng.toJSON())}
          onDragEnd={({ latLng }) => latLng && onPinDrop?.(id, latLng.toJSON())}
        >
          <MarkerFace {...face} />
        </AdvancedMarker>
      ))}
    </Map>
  );
}

export function GoogleBrowserMap(props: Props): ReactNode {
  const { access, onTiles } = props;
  const failed = useAtomValue(keyRefusedAtom);

  useEffect(() => {
    if (failed) onTiles(false);
  }, [failed, onTiles]);

  if (failed) return null;
  return (
    <APIProvider apiKey={access.key} libraries={LIBRARIES} onError={keepSketch} disableUsageAttribution>
      <Tiles {...props} />
    </APIProvider>
  );
}
