const WIDTH = 2400;
const HEIGHT = 1600;

export const FOREST_COLORS = {
  day: {
    sky: ["#A9C6C2", "#E9E4CB", "#F6D9A4"],
    light: "#FFF4D6",
    rows: ["#A9BBA4", "#7E9C83", "#4F775C"],
    meadow: ["#B9B774", "#6E8B4B"],
    near: "#1B3F2C",
  },
  night: {
    sky: ["#08090B", "#17181B", "#6A3A18"],
    light: "#EE8A3F",
    rows: ["#3A2A1E", "#261F19", "#181614"],
    meadow: ["#3C2A1A", "#15120F"],
    near: "#060606",
  },
};

/** The same scatter on every run. */
function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function fir(x: number, foot: number, height: number): string {
  const tiers = Array.from({ length: 7 }, (_, tier) => {
    const top = foot - height + tier * height * 0.11;
    const half = height * (0.06 + tier * 0.028);
    return `M${x} ${top}q${half * 0.35} ${height * 0.17} ${half} ${height * 0.25}q${-half} ${-height * 0.03} ${-2 * half} 0q${half * 0.65} ${-height * 0.08} ${half} ${-height * 0.25}z`;
  });
  return `<path d="${tiers.join("")}"/><rect x="${x - height * 0.014}" y="${foot - height * 0.2}" width="${height * 0.028}" height="${height * 0.2}"/>`;
}

function treeLine(fill: string, row: number): string {
  const foot = 1290 + row * 60;
  const trees = Array.from({ length: 70 }, (_, index) => {
    const x = index * 35 + scatter(index + row * 99) * 30;
    return fir(x, foot + 20, 90 + scatter(index * 3 + row) * 70 + Math.abs(x - 1120) * (0.1 + row * 0.05));
  });
  return `<g fill="${fill}">${trees.join("")}<rect y="${foot - 10}" width="${WIDTH}" height="300"/></g>`;
}

const HIDE = `
  <path fill-rule="evenodd" d="M-52-290h104v100h-104zM-38-270h32v30h-32zM6-270h32v30h-32z"/>
  <path d="M-72-284v-10l144-18v14z M-66-194h132v9h-132z"/>
  <path fill="none" stroke-width="9" d="M-44-190-72 0M44-190 72 0"/>
  <path fill="none" stroke-width="5" d="M-48-170 64-50M48-170-64-50M-14-188-20 6M14-188 20 6M-15-160h30M-16-130h32M-17-100h34M-18-70h36M-19-40h38M-19-12h38"/>`;

const ROE_DEER = `
  <path d="M-36-52q2-14 20-13l32 1q8-4 11-20l-5-14 10 8q7-2 10 3l11 8q0 5-6 4l-8-1q-1 24-12 35l-2 41h-4l-3-38q-16 3-32-2l-11 18 1 22h-4l-5-24 3-14q-7-6-6-14z"/>
  <path fill="none" stroke-width="3.500" d="M14-42 10 0M-18-44l2 22 4 22"/><path fill="none" stroke-width="2" d="m35-89 1-18m0 9 5-4"/>`;

export function forestEdgeSvg({ sky, light, rows, meadow, near }: (typeof FOREST_COLORS)["day"]): string {
  const stops = (colors: string[]): string =>
    colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`).join("");
  const grass = Array.from(
    { length: 420 },
    (_, index) =>
      `M${scatter(index) * WIDTH} 1604q${scatter(index + 1) * 10 - 5} -20 ${scatter(index + 2) * 30 - 15} ${-40 - scatter(index + 3) * 30}`,
  );
  const nearFirs = [
    [90, 1050],
    [330, 800],
    [560, 620],
    [790, 520],
    [1640, 600],
    [1860, 740],
    [2100, 900],
    [2340, 1100],
  ] as const;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">${stops(sky)}</linearGradient>
    <linearGradient id="meadow" x2="0" y2="1">${stops(meadow)}</linearGradient>
    <rect width="${WIDTH}" height="1320" fill="url(#sky)"/>
    <circle cx="1040" cy="1170" r="86" fill="${light}"/>
    ${rows.map(treeLine).join("")}
    <path d="M0 1400q600 30 1200 10t1200 0v190H0z" fill="url(#meadow)"/>
    <g fill="${near}" stroke="${near}" stroke-width="0">
      <g transform="translate(1370 1560) scale(1.100)">${HIDE}</g>
      <g transform="translate(1040 1530)">${ROE_DEER}</g>
      ${nearFirs.map(([x, height]) => fir(x, 1590, height)).join("")}
      <path d="M0 1550q700 50 1300 10t1100-10v50H0z"/>
      <path fill="none" stroke-width="2.500" d="${grass.join("")}"/>
    </g>
  </svg>`;
}
