import sharp from "sharp";
import { boar, DOG, ROE_DEER, STRIPES } from "./animals";
import { fir, HEIGHT, landscape, LIGHTS, repeat, seeded, WIDTH, type Chance, type Light } from "./landscape";
import { BAIT_SITE, blossoms, furrows, GEAR, RAISED_HIDE, table, TRAIL_CAMERA, VENISON } from "./things";

function place(figure: string, x: number, y: number, size: number): string {
  return `<g transform="translate(${x} ${y}) scale(${size})">${figure}</g>`;
}

const SUBJECTS = {
  forest: (chance, light) =>
    repeat(9, (tree) =>
      fir(chance() * WIDTH, 760 + tree * 16, 260 + tree * 36, LIGHTS[light].layers[tree < 5 ? 2 : 4]),
    ),
  hide: () => place(RAISED_HIDE, 780, 860, 1.22),
  bait: () => place(BAIT_SITE, 800, 820, 1.4),
  camera: () => place(TRAIL_CAMERA, 800, 980, 1.45),
  roeDeer: () => place(ROE_DEER, 770, 840, 1.6),
  boar: () =>
    place(boar("#3d322a"), 850, 820, 1.6) +
    repeat(2, (piglet) => place(boar("#96663a", STRIPES), 380 + piglet * 170, 815 + piglet * 35, 0.55)),
  dog: () => place(DOG, 790, 840, 1.75),
  field: furrows,
  flowers: blossoms,
  gear: () => GEAR,
  venison: () => VENISON,
} satisfies Record<string, (chance: Chance, light: Light) => string>;

type Motif = keyof typeof SUBJECTS;

/** A JPEG of 1,600 by 1,000 pixels. The same arguments always give the same picture. */
export function drawPicture(motif: Motif, light: Light = "dawn"): Promise<Buffer> {
  const chance = seeded(motif + light);
  const subject = SUBJECTS[motif](chance, light);
  const scene = motif === "gear" || motif === "venison" ? table(chance, subject) : landscape(light, chance, subject);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scene}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
