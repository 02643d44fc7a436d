import type { Point } from "@waidkreis/contracts/schemas/common";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, Polygon, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from "react-native-maps";
import { useTheme } from "react-native-paper";
import { MARKER_SIZES } from "../../../constants/map-theme";
import { useColors } from "../../../hooks/common/use-colors";
import { centredOn, zoomShowing, type Camera } from "../../../utils/map/projection";
import { layerOf, takesTaps, type GoogleMapProps, type MapPin, type PaintedArea } from "../../../utils/map/scene";
import { MarkerFace } from "./marker-face";

const MIDDLE = { x: 0.5, y: 0.5 };
const LAYOUT_MS = 600;
/** iOS has no switch for taps on shops and sights, so their labels are left out. */
const WITHOUT_PLACES = [{ featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] }];

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

const Area = memo(function Area({ polygon, holes, stroke, tint }: PaintedArea): ReactNode {
  const outline = { coordinates: polygon.map(toLatLng), strokeColor: stroke, strokeWidth: 3, tappable: false };
  if (polygon.length < 3) return <Polyline {...outline} />;
  return <Polygon {...outline} holes={holes.map((hole) => hole.map(toLatLng))} fillColor={`${tint}26`} />;
});

function Pin({ pin, onPress, onMarkerPress, onPinDrag, onPinDrop }: GoogleMapProps & { pin: MapPin }): ReactNode {
  const { id, lat, lng, ...face } = pin;
  const looks = JSON.stringify(face);
  const [pictured, setPictured] = useState("");

  // Google shows a picture of the view. Retaking it is costly, so that stops once a new look has been laid out.
  useEffect(() => {
    const timer = setTimeout(() => setPictured(looks), LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [looks]);

  return (
    <Marker
      coordinate={toLatLng(pin)}
      anchor={MIDDLE}
      zIndex={layerOf(pin)}
      accessibilityLabel={pin.label}
      tracksViewChanges={pictured !== looks}
      tappable={takesTaps(pin)}
      draggable={pin.look === "handle"}
      stopPropagation
      // Android has no untappable marker.
      onPress={() => (takesTaps(pin) ? onMarkerPress?.(id) : onPress?.({ lat, lng }))}
      onDrag={({ nativeEvent }) => onPinDrag?.(id, toPoint(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => onPinDrop?.(id, toPoint(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={takesTaps(pin) && pin.caption ? styles.withCaption : undefined}>
        <MarkerFace {...face} />
      </View>
    </Marker>
  );
}

export function GoogleMap(props: GoogleMapProps): ReactNode {
  const { camera, areas, faults, markers, satellite, onTiles, onCamera, onPress, onLongPress } = props;
  const colors = useColors();
  const { dark } = useTheme();
  const map = useRef<MapView>(null);
  const reported = useRef<Camera>(camera);
  const [ready, setReady] = useState(false);
  const [initialCamera] = useState({ center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 });

  useEffect(() => {
    if (ready && camera !== reported.current) {
      map.current?.animateCamera({ center: toLatLng(camera), zoom: camera.zoom }, { duration: 250 });
    }
  }, [ready, camera]);

  // Not `getCamera`: on Android that looks the view up later, and throws if the screen has closed by then.
  function report(region: Region): void {
    if (region.longitudeDelta <= 0) return;
    reported.current = centredOn(toPoint(region), zoomShowing(region.longitudeDelta, props.size.width));
    onCamera(reported.current);
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapType={satellite ? "hybrid" : "standard"}
      userInterfaceStyle={dark ? "dark" : "light"}
      customMapStyle={WITHOUT_PLACES}
      poiClickEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => onTiles(true)}
      onRegionChangeComplete={report}
      onPress={({ nativeEvent }) => nativeEvent.action === "marker-press" || onPress?.(toPoint(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.coordinate))}
    >
      {areas.map((area) => (
        <Area key={area.id} {...area} />
      ))}
      {faults.map((line, index) => (
        <Polyline key={index} coordinates={line.map(toLatLng)} strokeColor={colors.danger} strokeWidth={6} zIndex={1} />
      ))}
      {markers.map((pin) => (
        <Pin key={pin.id} pin={pin} {...props} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  withCaption: {
    width: MARKER_SIZES.caption.width,
    paddingVertical: MARKER_SIZES.caption.height,
    alignItems: "center",
  },
});
