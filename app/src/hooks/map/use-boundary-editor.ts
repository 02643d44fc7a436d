import { crossings } from "@waidkreis/contracts/rules/crossings";
import { withoutRepeats, type Shape } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { MapCanvasProps } from "../../components/map/map-canvas";
import {
  cornersOf,
  withCornerAtEnd,
  withCornerMoved,
  withCornerOnNearestEdge,
  type Corner,
} from "../../utils/map/boundary-edits";
import type { MapPin } from "../../utils/map/scene";

export interface BoundaryEditor {
  shape: Shape;
  /** The shape as it would be if the dragged corner were dropped now. */
  preview: Shape;
  selected: Corner | undefined;
  deselect(): void;
  change(shape: Shape): void;
  undo: (() => void) | undefined;
  mapProps: MapCanvasProps;
}

const MOST_LOOSE_CORNERS = 80;
const MOST_FAULTS_SHOWN = 20;

/** A new boundary grows at its end. In a finished one, a tap adds a corner to the nearest edge. */
export function useBoundaryEditor(shape: Shape, setShape: (shape: Shape) => void, isNew: boolean): BoundaryEditor {
  const { t } = useTranslation();
  const [history, setHistory] = useState<Shape[]>([]);
  const [selectedId, setSelectedId] = useState<string>();
  const [dragged, setDragged] = useState<Shape>();
  const corners = useMemo(() => cornersOf(shape), [shape]);
  const selected = corners.find(({ id }) => id === selectedId);
  const previous = history.at(-1);

  const pins = useMemo(() => {
    const word = t("map.editor.corner");
    return corners.map(({ id, lat, lng }, index): MapPin => ({
      id,
      lat,
      lng,
      look: "handle",
      color: "attention",
      label: `${word} ${index + 1}`,
      selected: id === selectedId,
    }));
  }, [corners, selectedId, t]);

  const faults = useMemo(
    () =>
      crossings([shape.polygon, ...shape.holes].map(withoutRepeats), MOST_FAULTS_SHOWN).flatMap((pair) =>
        pair.map(({ edge }) => [...edge]),
      ),
    [shape],
  );

  function become(next: Shape, past: Shape[]): void {
    setHistory(past);
    setSelectedId(undefined);
    setDragged(undefined);
    setShape(next);
  }

  const change = (next: Shape): void => become(next, [...history, shape]);

  function moved(id: string, point: Point): Shape {
    const corner = corners.find((one) => one.id === id);
    return corner ? withCornerMoved(shape, corner, point) : shape;
  }

  return {
    shape,
    preview: dragged ?? shape,
    selected,
    change,
    deselect: () => setSelectedId(undefined),
    undo: previous && (() => become(previous, history.slice(0, -1))),
    mapProps: {
      pins,
      faults,
      clustered: corners.length > MOST_LOOSE_CORNERS,
      onPress: (point) =>
        change(
          selected ? moved(selected.id, point) : (isNew ? withCornerAtEnd : withCornerOnNearestEdge)(shape, point),
        ),
      onPinPress: ({ id }) => setSelectedId(id === selectedId ? undefined : id),
      onPinDrag: (id, point) => setDragged(moved(id, point)),
      onPinDrop: (id, point) => change(moved(id, point)),
    },
  };
}
