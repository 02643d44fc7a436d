import type { Point } from "../schemas/common";

type Edge = readonly [from: Point, to: Point];

interface RingEdge {
  edge: Edge;
  ring: Point[];
  /** Of the point in the ring at which the edge starts. */
  index: number;
}

interface SweptEdge extends RingEdge {
  west: number;
  east: number;
  south: number;
  north: number;
}

/** Every edge of a ring, the closing one last. */
export function edgesOf(ring: Point[]): Edge[] {
  return ring.map((from, index) => [from, ring[(index + 1) % ring.length] ?? from]);
}

function sideOf([from, to]: Edge, { lat, lng }: Point): number {
  return Math.sign((to.lng - from.lng) * (lat - from.lat) - (to.lat - from.lat) * (lng - from.lng));
}

function straddle(line: Edge, [from, to]: Edge): number {
  return sideOf(line, from) * sideOf(line, to);
}

/** A ring may not even touch itself. Two rings may touch, as a hole does the boundary in survey data. */
function cross(one: SweptEdge, other: SweptEdge): boolean {
  const looser = Math.max(straddle(one.edge, other.edge), straddle(other.edge, one.edge));
  if (one.ring !== other.ring) return looser < 0;
  const apart = Math.abs(one.index - other.index);
  return looser <= 0 && apart !== 1 && apart !== one.ring.length - 1;
}

function swept(ring: Point[]): SweptEdge[] {
  return edgesOf(ring).map((edge, index) => ({
    edge,
    ring,
    index,
    west: Math.min(edge[0].lng, edge[1].lng),
    east: Math.max(edge[0].lng, edge[1].lng),
    south: Math.min(edge[0].lat, edge[1].lat),
    north: Math.max(edge[0].lat, edge[1].lat),
  }));
}

/**
 * Pairs of edges that cross, until `enough` are found. The rings must hold no repeated points.
 * Sweeping from west to east compares only edges that lie side by side, not all 50 million pairs of a large boundary.
 */
export function crossings(rings: Point[][], enough: number): [RingEdge, RingEdge][] {
  const edges = rings.flatMap(swept).sort((one, other) => one.west - other.west);
  const pairs: [RingEdge, RingEdge][] = [];
  for (const [position, one] of edges.entries()) {
    for (let next = position + 1; ; next++) {
      const other = edges[next];
      if (!other || other.west > one.east) break;
      if (other.south > one.north || other.north < one.south || !cross(one, other)) continue;
      if (pairs.push([one, other]) >= enough) return pairs;
    }
  }
  return pairs;
}
