const light = {
  paper: "#F4EFE1",
  gridFine: "rgba(104, 76, 50, 0.06)",
  grid: "rgba(104, 76, 50, 0.17)",
  boundary: "#2C5540",
  /** Territories take turns, so that neighbours differ. */
  tints: ["#6FA05A", "#B9AE52", "#5A9C8B", "#C2955C", "#8FA846", "#9C86AE", "#7EA79B"],
  lettering: "#23432F",
  rim: "#FFFFFF",
  own: "#1B66C9",
  ownHalo: "rgba(27, 102, 201, 0.2)",
};

export type MapColors = typeof light;

const dark: MapColors = {
  paper: "#141413",
  gridFine: "rgba(205, 185, 161, 0.04)",
  grid: "rgba(205, 185, 161, 0.12)",
  boundary: "#B07A4B",
  tints: ["#557A4B", "#7D753E", "#457468", "#84643F", "#667937", "#6E5C7C", "#58776F"],
  lettering: "#CDB9A1",
  rim: "#141413",
  own: "#7DB2F5",
  ownHalo: "rgba(125, 178, 245, 0.22)",
};

export const MAP_PALETTES = { light, dark };

/** On aerial pictures a green line would vanish in the trees. */
export const BOUNDARY_ON_SATELLITE = "#FFB347";

/** The room that a pin, the caption below it and a territory's name take. */
export const MARKER_SIZES = {
  disc: 36,
  caption: { width: 132, height: 20 },
  name: { width: 132, height: 56 },
} as const;

/** Keeps framed pins and their captions inside the map, and clear of its buttons. */
export const PIN_FRAME_PADDING = 84;
