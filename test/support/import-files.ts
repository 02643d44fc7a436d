import type { Page } from "@playwright/test";
import { gpxFile, gpxTrack, gpxWaypoint, wavyRing } from "@waidkreis/dev/files/map-files";

/** Two boundaries, a path that is none, and four points, one of them of no recognisable type. */
export const DISTRICT_GPX = gpxFile(
  gpxWaypoint("Eichenkanzel", [10.992, 53.005]),
  gpxWaypoint("Kirrung am Bruch", [11.008, 52.994]),
  gpxWaypoint("017", [11.045, 53.002]),
  gpxWaypoint("Parkplatz", [11.024, 53.016]),
  gpxTrack("Mühlengrund", wavyRing(60)),
  gpxTrack("Hohenbostel-Wietzendorfer Moor", wavyRing(60, [11.04, 53.008])),
  gpxTrack("Pirschweg", wavyRing(60).slice(0, 12)),
);

/** On an import screen, in either language. */
export async function chooseImportFile(page: Page, name: string, content: Buffer | string): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /Datei wählen|Choose (another )?file/ }).click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
  await page
    .getByRole("button", { name })
    .or(page.getByRole("alert").filter({ hasText: name }))
    .waitFor();
}
