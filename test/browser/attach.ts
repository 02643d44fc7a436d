import { basename } from "node:path";
import { button, expect } from "./fixtures";

/** Picks files, each a path or `{ name, mimeType, buffer }`, in the open form and waits until they are ready. */
export async function attach(page, ...files) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, /^(Foto|Video|Datei) hinzufügen$/).click();
  await (await choosing).setFiles(files);
  const name = files[0].name ?? basename(files[0]);
  const taken = button(page, `${name} entfernen`);
  await expect(taken.or(page.getByRole("alert").filter({ hasText: name })).first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Datei wird vorbereitet" })).toHaveCount(0);
}
