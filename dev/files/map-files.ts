import { zipSync } from "fflate";

/** Longitude first, as in GeoJSON and KML. */
type Position = (number | string)[];

/** A closed, wavy ring of about 470 ha with that many distinct points. */
export function wavyRing(points: number, [lng, lat] = [11, 53]): number[][] {
  return Array.from({ length: points + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % points)) / points;
    const reach = 1 + 0.1 * Math.sin(7 * angle);
    return [lng + 0.018 * reach * Math.cos(angle), lat + 0.011 * reach * Math.sin(angle)];
  });
}

export function gpxWaypoint(name: string, [lng, lat]: Position): string {
  return `<wpt lat="${lat}" lon="${lng}"><ele>41.5</ele><name>${name}</name></wpt>`;
}

export function gpxTrack(name: string, ...pieces: Position[][]): string {
  const point = ([lng, lat]: Position): string =>
    `<trkpt lat="${lat}" lon="${lng}"><ele>41.5</ele><time>2026-05-01T05:00:00Z</time></trkpt>\n`;
  const segments = pieces.map((piece) => `<trkseg>${piece.map(point).join("")}</trkseg>`);
  return `<trk><name>${name}</name>${segments.join("")}</trk>`;
}

export function gpxFile(...content: string[]): string {
  const root = '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1">';
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n${content.join("\n")}\n</gpx>`;
}

export function zipFile(entries: Record<string, string>): Buffer {
  const files = Object.entries(entries).map(([name, text]) => [name, Buffer.from(text)]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}
