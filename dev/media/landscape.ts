export const WIDTH = 1600;
export const HEIGHT = 1000;

/** `layers` run from the farthest ridge to the nearest ground. */
export const LIGHTS = {
  dawn: {
    sky: ["#e9a77c", "#fdeccb"],
    sun: "#fffaf0",
    layers: ["#d9c1a2", "#a7ab8b", "#69876c", "#93a468", "#24402f"],
  },
  day: { sky: ["#79b4d6", "#e6f2ee"], sun: "#fffdf2", layers: ["#abcdc9", "#78a996", "#42795b", "#9dbb62", "#2b5231"] },
  dusk: {
    sky: ["#5d4a7a", "#f7a560"],
    sun: "#ffe6b0",
    layers: ["#c5816c", "#935f61", "#5c4352", "#86703f", "#261f28"],
  },
  night: {
    sky: ["#0d1a33", "#3c5d80"],
    sun: "#f2f0dc",
    layers: ["#34536f", "#27425a", "#1a3044", "#3a5a5c", "#0b1721"],
  },
  autumn: {
    sky: ["#c3d3cf", "#faf0d7"],
    sun: "#fffdf5",
    layers: ["#e0c898", "#cf9c58", "#a2602f", "#c9ae62", "#43351f"],
  },
  winter: {
    sky: ["#9fb8d0", "#f6ebe4"],
    sun: "#ffffff",
    layers: ["#ccd6e0", "#a0b4c4", "#67868f", "#eef3f6", "#33504f"],
  },
} as const;

export type Light = keyof typeof LIGHTS;
/** Yields numbers from 0 to 1, always the same ones for one picture. */
export type Chance = () => number;

export function seeded(seed: string): Chance {
  let state = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 2_147_483_647, 7);
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

export function fir(x: number, foot: number, height: number, fill: string): string {
  const tiers = repeat(6, (tier) => {
    const [top, half] = [-100 + tier * 12, 7 + tier * 3.4];
    return `M0 ${top}q${half * 0.4} 18 ${half} 28q${-half} -5 ${-2 * half} 0q${half * 0.6} -10 ${half} -28z`;
  });
  return `<path transform="translate(${x} ${foot}) scale(${height / 100})" fill="${fill}" d="${tiers}M-1.8 -20h3.6v20h-3.6z"/>`;
}

function ridge(chance: Chance, level: number, treeHeight: number, fill: string): string {
  const phase = chance() * 6;
  const levelAt = (x: number): number => level + Math.sin(x / 310 + phase) * (760 - level) * 0.16;
  const outline = repeat(41, (step) => `L${step * 40} ${levelAt(step * 40)}`);
  const trees = repeat(Math.round(7000 / treeHeight), () => {
    const x = chance() * WIDTH;
    return fir(x, levelAt(x) + treeHeight * 0.2, treeHeight * (0.65 + chance() * 0.6), fill);
  });
  return `<path fill="${fill}" d="M0 ${HEIGHT}${outline}V${HEIGHT}z"/>${trees}`;
}

/** A forest edge with `subject` standing on the meadow before it. */
export function landscape(light: Light, chance: Chance, subject: string): string {
  const { sky, sun, layers } = LIGHTS[light];
  const [far, middle, near, meadow, front] = layers;
  const sunAt = `cx="${380 + chance() * 840}" cy="${light === "dawn" || light === "dusk" ? 370 : 200}" fill="${sun}"`;
  const grass = repeat(light === "winter" ? 50 : 260, () => {
    const [height, lean] = [35 + chance() * 75, chance() * 50 - 25];
    return `M${chance() * WIDTH} ${HEIGHT}q0 ${-height / 2} ${lean} ${-height}q${4 - lean} ${height / 2} ${8 - lean} ${height}z`;
  });
  return `
    <linearGradient id="sky" x2="0" y2="0.55"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <linearGradient id="meadow" x2="0" y2="2.1"><stop stop-color="${meadow}"/><stop offset="1" stop-color="${front}"/></linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <circle ${sunAt} r="170" opacity="0.1"/><circle ${sunAt} r="115" opacity="0.16"/><circle ${sunAt} r="68"/>
    ${ridge(chance, 480, 60, far)}${ridge(chance, 570, 110, middle)}${ridge(chance, 670, 190, near)}
    <path fill="url(#meadow)" d="M0 725Q420 675 860 712T1600 700V1000H0z"/>
    ${subject}
    ${fir(20 + chance() * 90, 1010, 760 + chance() * 260, front)}${fir(1500 + chance() * 90, 1010, 600 + chance() * 300, front)}
    <path fill="${front}" d="${grass}"/>`;
}
