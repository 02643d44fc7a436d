import type { NewPost } from "@waidkreis/contracts/schemas/board";
import type { readClip } from "../media/clips";
import type { drawPicture } from "../media/pictures";
import { onHeath } from "./heath";

export interface DemoPost extends Partial<NewPost> {
  kind: NewPost["kind"];
  /** The author's place among the demo's members. */
  by: number;
  at: [dayOffset: number, clock: string];
  pictures?: Parameters<typeof drawPicture>[];
  clip?: Parameters<typeof readClip>[0];
}

export const DEMO_POSTS: DemoPost[] = [
  {
    kind: "sighting",
    by: 1,
    at: [-1, "21:40"],
    species: "wildBoar",
    count: 9,
    ...onHeath(1.1, -0.7),
    body: "Zwei Bachen mit Frischlingen, vom Mais in Richtung Moor gezogen.",
    pictures: [["boar", "dusk"]],
  },
  {
    kind: "sighting",
    by: 0,
    at: [-2, "07:55"],
    species: "roeDeer",
    count: 5,
    ...onHeath(-1.3, 1.2),
    body: "Ein Sprung auf der Wiese am Bach. Eine Ricke schont den linken Vorderlauf.",
  },
  {
    kind: "sighting",
    by: 4,
    at: [-5, "16:20"],
    species: "wolf",
    count: 1,
    ...onHeath(4.2, 1.6),
    body: "Hat die Kreisstraße überquert. Der Wolfsberater weiß Bescheid.",
  },
  { kind: "sighting", by: 3, at: [-12, "08:10"], species: "fallowDeer", count: 14, ...onHeath(-0.6, -2.1) },
  {
    kind: "experience",
    by: 5,
    at: [-1, "19:30"],
    anonymous: true,
    title: "Der Bock und die Thermoskanne",
    body: "Drei Abende habe ich auf ihn gewartet. Am vierten stand er breit auf sechzig Schritt, und mir fiel der Becher von der Brüstung. Er hat jede einzelne Sprosse getroffen.\n\nDer Bock schreckt vermutlich heute noch.",
    pictures: [["roeDeer", "dusk"]],
  },
  {
    kind: "experience",
    by: 0,
    at: [-6, "18:05"],
    title: "Astas erste Nachsuche",
    body: "Vierhundert Meter durch Brombeeren, zweimal selbst korrigiert, und dann lag der Überläufer vor uns. Ich weiß nicht, wer von uns beiden stolzer war.",
    pictures: [
      ["dog", "autumn"],
      ["forest", "autumn"],
    ],
  },
  {
    kind: "sale",
    by: 0,
    at: [-2, "12:15"],
    title: "Fernglas 8×56 und Fürst-Pless-Horn",
    price: 340,
    body: "Beides gepflegt, die Optik ohne Kratzer. Auch einzeln abzugeben.",
    contactPhone: "0171 39200 14",
    contactEmail: "gisela.mueller@waidkreis.test",
    pictures: [["gear"]],
  },
  {
    kind: "sale",
    by: 8,
    at: [-3, "17:45"],
    title: "Futteral aus Loden",
    price: 45,
    body: "Dazu gebe ich zwei Schachteln Patronen.",
    contactPhone: "0171 39200 58",
  },
  {
    kind: "sale",
    by: 4,
    at: [-9, "10:00"],
    title: "Welpen aus jagdlicher Zucht",
    price: 1400,
    done: true,
    body: "Zwei Rüden und eine Hündin, geimpft und gechippt. Nur in Jägerhände.",
    pictures: [["dog", "day"]],
  },
  {
    kind: "wanted",
    by: 7,
    at: [-4, "20:10"],
    title: "Fahrbare Kanzel",
    price: 600,
    body: "Für die Wildschadensverhütung am Mais. Darf reparaturbedürftig sein, ich hole sie ab.",
    contactPhone: "0171 39200 47",
  },
  {
    kind: "wanted",
    by: 9,
    at: [-11, "09:30"],
    title: "Wildwanne für den Kombi",
    body: "Bis 100 cm Länge, gern gebraucht.",
    contactEmail: "svenja.kruse@waidkreis.test",
  },
  {
    kind: "venison",
    by: 1,
    at: [-1, "11:20"],
    species: "roeDeer",
    cut: "Rücken",
    weightKg: 1.8,
    pricePerKg: 32,
    body: "Vakuumiert und tiefgekühlt. Abholung ab 17 Uhr.",
    contactPhone: "0171 39200 21",
    pictures: [["venison"]],
  },
  {
    kind: "venison",
    by: 2,
    at: [-3, "09:05"],
    species: "wildBoar",
    wholeCarcass: true,
    weightKg: 38,
    pricePerKg: 4.5,
    body: "Überläufer in der Schwarte, auf Trichinen untersucht.",
    contactPhone: "0171 39200 32",
  },
  {
    kind: "opportunity",
    by: 9,
    at: [-1, "15:00"],
    offerOrRequest: "request",
    title: "Jungjägerin sucht Anschluss",
    body: "Ich habe seit dem Sommer den Jagdschein und packe bei Revierarbeiten gern mit an.",
    contactEmail: "svenja.kruse@waidkreis.test",
  },
  {
    kind: "opportunity",
    by: 2,
    at: [-8, "18:40"],
    offerOrRequest: "offer",
    title: "Begehungsschein auf Reh- und Schwarzwild",
    body: "Für das kommende Jagdjahr, rund 120 ha Wald und Feld. Unentgeltlich gegen Hilfe beim Hochsitzbau.",
    contactPhone: "0171 39200 32",
  },
  { kind: "reel", by: 3, at: [-1, "08:30"], title: "Bock im ersten Licht", clip: "roeDeer" },
  { kind: "reel", by: 1, at: [-4, "22:15"], title: "Rotte auf dem Weg zur Kirrung", clip: "boar" },
  { kind: "reel", by: 4, at: [-10, "17:10"], title: "Abend an der Eichenkanzel", clip: "hide" },
];
