import { PALETTES } from "../theme";

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const SURFACES = ["page", "card", "sand", "field"];
const GROUNDS_OF = {
  ink: [...SURFACES, "primarySoft", "goodSoft", "warningSoft", "dangerSoft"],
  muted: SURFACES,
  quiet: SURFACES,
  attention: SURFACES,
  primary: [...SURFACES, "primarySoft"],
  good: [...SURFACES, "goodSoft"],
  warning: [...SURFACES, "warningSoft"],
  danger: [...SURFACES, "dangerSoft"],
  onPrimary: ["primary", "attention"],
  white: ["remark", "remarkFailed"],
};

test.each(Object.entries(PALETTES))("all text of the %s theme has a contrast of 4.5", (_, colors) => {
  const weak = Object.entries(GROUNDS_OF).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => {
        const ratio = (luminance(colors[text]) + 0.05) / (luminance(colors[ground]) + 0.05);
        return Math.max(ratio, 1 / ratio) < 4.5;
      })
      .map((ground) => `${text} on ${ground}`),
  );
  expect(weak).toEqual([]);
});
