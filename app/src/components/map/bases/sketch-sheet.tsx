import type { Point } from "@waidkreis/contracts/schemas/common";
import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Pattern } from "react-native-svg";
import { GERMANY_OUTLINE } from "../../../constants/landmarks";
import { useColors } from "../../../hooks/common/use-colors";
import { useMapColors } from "../../../hooks/map/use-map-colors";
import { apart, gridStep, minus, project, type Pixel, type Size } from "../../../utils/map/projection";
import { OVERSCAN, type MapBaseProps, type PaintedArea } from "../../../utils/map/scene";

interface Props extends Pick<MapBaseProps, "camera" | "size" | "areas" | "faults"> {
  origin: Pixel;
}

const COUNTRY_UP_TO_ZOOM = 8.5;
const ORNAMENT_TILE = 128;
const fir = (x: number, y: number): string => `M${x} ${y}v-3m-5 0l5-12 5 12z`;
const tuft = (x: number, y: number): string => `M${x} ${y}v-6m-3 6l-2-4m8 4l2-4`;
const ORNAMENT = [fir(20, 30), fir(32, 36), fir(88, 98), tuft(90, 34), tuft(30, 100)].join("");

/** Points less than `grain` pixels from the last one drawn are left out. */
function lineThrough(points: Point[], zoom: number, origin: Pixel, grain = 1.5): string {
  const kept: Pixel[] = [];
  for (const point of points) {
    const [pixel, last] = [minus(project(point, zoom), origin), kept.at(-1)];
    if (!last || apart(pixel, last) > grain) kept.push(pixel);
  }
  return `M${kept.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

function gridOver({ x, y, width, height }: Pixel & Size, step: number): string {
  const marks = (from: number, length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, index) => Math.round((Math.ceil(from / step) + index) * step) + 0.5,
    );
  return [
    ...marks(x, width).map((at) => `M${at} ${y}v${height}`),
    ...marks(y, height).map((at) => `M${x} ${at}h${width}`),
  ].join("");
}

const Area = memo(function Area({
  polygon,
  holes,
  stroke,
  tint,
  isTerritory,
  zoom,
  x,
  y,
  ornament,
}: PaintedArea & Pixel & { zoom: number; ornament: string }): ReactNode {
  const inside = useId();
  const traced = (grain?: number): string =>
    [polygon, ...holes].map((ring) => `${lineThrough(ring, zoom, { x, y }, grain)}Z`).join("");
  // The broad band is the costliest part to paint, and too soft to show detail.
  const [outline, band] = [traced(), traced(6)];
  return (
    <G fill="none" fillRule="evenodd" strokeLinejoin="bevel">
      <Path d={outline} fill={tint} fillOpacity={isTerritory ? 0.27 : 0.14} />
      {isTerritory && (
        <>
          <ClipPath id={inside}>
            <Path d={band} clipRule="evenodd" />
          </ClipPath>
          <Path
            d={band}
            fill={`url(#${ornament})`}
            stroke={tint}
            strokeOpacity={0.4}
            strokeWidth={12}
            clipPath={`url(#${inside})`}
            clipRule="evenodd"
          />
        </>
      )}
      <Path testID="boundary" d={outline} stroke={stroke} strokeWidth={isTerritory ? 1.5 : 2.5} />
    </G>
  );
});

/** The drawing under the markers: grid, areas and faults, a little larger than the view. */
export function SketchSheet({ camera, size, origin, areas, faults }: Props): ReactNode {
  const colors = useColors();
  const { grid, gridFine, boundary, tints } = useMapColors();
  const ornament = useId();
  const [width, height] = [Math.ceil(size.width) + 2 * OVERSCAN, Math.ceil(size.height) + 2 * OVERSCAN];
  const middle = minus(project(camera, camera.zoom), origin);
  const box = { x: Math.round(middle.x - width / 2), y: Math.round(middle.y - height / 2), width, height };
  const { pixels } = gridStep(camera);

  return (
    <View aria-hidden style={[styles.sheet, { left: box.x, top: box.y }]}>
      <Svg width={width} height={height} viewBox={`${box.x} ${box.y} ${width} ${height}`}>
        <Defs>
          <Pattern id={ornament} patternUnits="userSpaceOnUse" width={ORNAMENT_TILE} height={ORNAMENT_TILE}>
            <Path
              d={ORNAMENT}
              fill="none"
              stroke={boundary}
              strokeOpacity={0.2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Pattern>
        </Defs>
        <Path d={gridOver(box, pixels / 5)} fill="none" stroke={gridFine} />
        <Path d={gridOver(box, pixels)} fill="none" stroke={grid} />
        {camera.zoom < COUNTRY_UP_TO_ZOOM && (
          <Path
            d={`${lineThrough(GERMANY_OUTLINE, camera.zoom, origin)}Z`}
            fill={tints[0]}
            fillOpacity={0.16}
            stroke={tints[0]}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        {areas.map((area) => (
          <Area key={area.id} {...area} {...origin} zoom={camera.zoom} ornament={ornament} />
        ))}
        {faults.length > 0 && (
          <Path
            testID="faults"
            d={faults.map((line) => lineThrough(line, camera.zoom, origin)).join("")}
            fill="none"
            stroke={colors.danger}
            strokeWidth={6}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}

// If only the pins took touches, a browser would work out their joint outline anew in every frame of a pan.
const styles = StyleSheet.create({ sheet: { position: "absolute", pointerEvents: "box-only" } });
