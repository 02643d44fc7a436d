import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { drawPdf } from "@waidkreis/dev/media/pdfs";
import { upload } from "@waidkreis/dev/media/upload";
import { readFile, writeFile } from "node:fs/promises";
import { attach } from "./attach";
import { answer, button, expect, field, INSTALLED, installed, shown, test } from "./fixtures";

const pdf = await drawPdf("Jagdzeiten", ["Rehböcke ab dem ersten Mai"]);
const asFile = (name, buffer = pdf) => ({ name, mimeType: "application/pdf", buffer });
const firstPage = (page) => page.getByRole("group", { name: "Seite 1 von 1" });

async function addDocument(admin, title, folder = "Formulare", bytes = pdf) {
  return admin.call(documentRoutes.create, { body: { title, folder, fileKey: await upload(admin, bytes) } });
}

test("acceptance check 6: an admin uploads a PDF, and an opted-in member gets a push that opens the document", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const memberPage = await visit(await addMember(), "/news");
  const page = await visit(admin, "/more/documents");
  await button(page, "Dokument hochladen").click();
  await attach(page, asFile("Jagdzeiten_2027.pdf"));
  await expect(field(page, "Titel")).toHaveValue("Jagdzeiten 2027");
  await page.getByRole("radio", { name: "Formulare" }).click();
  await button(page, "Hochladen").click();

  await button(memberPage.getByRole("status"), /Jagdzeiten 2027/).click();
  await expect(memberPage.getByRole("heading", { name: "Jagdzeiten 2027" })).toBeVisible();
  await expect(firstPage(memberPage)).toContainText("Rehböcke ab dem ersten Mai");
  await expect(button(page, "Formulare, 1 Dokument")).toBeVisible();
});

test("an opened document is marked, and reads and downloads after a restart without a connection", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  await addDocument(admin, "Jagdzeiten 2026/27");
  await addDocument(admin, "Satzung");
  const page = await visit(await addMember(), "/more/documents", INSTALLED);
  await button(page, /Jagdzeiten.*PDF/).click();
  await expect(firstPage(page)).toContainText("Rehböcke");
  await button(page, "Zurück").click();
  await expect(button(page, /offline lesbar/)).toHaveText(/Jagdzeiten/);

  await installed(page);
  await page.context().setOffline(true);
  await page.reload();
  await button(page, /Satzung.*PDF/).click();
  await expect(shown(page, "Keine Verbindung")).toBeVisible();
  await button(page, "Zurück").click();
  await button(page, /offline lesbar/).click();
  await expect(firstPage(page)).toContainText("Rehböcke");
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Herunterladen").click()]);
  expect(download.suggestedFilename()).toBe("Jagdzeiten 2026-27.pdf");
  expect(pdf.equals(await readFile(await download.path()))).toBe(true);
});

test("an admin replaces a broken file, is told why others are refused, then renames, moves and deletes", async ({
  server,
  visit,
}) => {
  const { admin } = await server.foundGroup();
  await addDocument(admin, "Standkarte");
  const { id } = await addDocument(admin, "Entwurf", "Archiv", pdf.subarray(0, 300));
  const page = await visit(admin, "/more/documents");
  await button(page, /Entwurf/).click();
  await expect(shown(page, "Dieses PDF lässt sich hier nicht anzeigen")).toBeVisible();
  await button(page, "Bearbeiten").click();
  await field(page, "Titel").fill("Satzung");
  await field(page, "Ordner").fill("formulare ");
  await button(page, "Entwurf.pdf entfernen").click();

  // Playwright takes seconds to transfer a buffer of this size.
  const oversizedPath = test.info().outputPath("Scan.pdf");
  await writeFile(oversizedPath, Buffer.concat([pdf], LIMITS.fileBytes + 1));
  await attach(page, oversizedPath);
  await expect(shown(page, "Erlaubt sind höchstens 20 MB")).toBeVisible();
  await attach(page, asFile("Seite.pdf", Buffer.from("<!doctype html><p>Satzung")));
  await button(page, "Speichern").click();
  await expect(shown(page, "Dieses Dateiformat geht nicht")).toBeVisible();
  await button(page, "Seite.pdf entfernen").click();
  await attach(page, asFile("Fassung 2.pdf"));
  await button(page, "Speichern").click();
  await expect(firstPage(page)).toContainText("Rehböcke");
  expect(await admin.call(documentRoutes.get, { params: { id } })).toMatchObject({
    title: "Satzung",
    folder: "Formulare",
  });

  await button(page, "Löschen").click();
  await answer(page, "Löschen");
  await expect(button(page, "Formulare, 1 Dokument")).toBeVisible();
  expect((await admin.call(documentRoutes.list)).items).toMatchObject([{ title: "Standkarte" }]);
});
