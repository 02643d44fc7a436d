import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { DAY_MS, iso } from "@waidkreis/contracts/rules/time";
import { drawPdf } from "@waidkreis/dev/media/pdfs";
import { drawPicture } from "@waidkreis/dev/media/pictures";
import { upload } from "@waidkreis/dev/media/upload";
import { button, expect, INSTALLED, installed, openTab, shown, test } from "./fixtures";

const pictureWidth = (scope) => () => scope.locator("img").evaluate((picture) => picture.naturalWidth);

function isStored(page, resource, text) {
  return page.waitForFunction(
    ([name, words]) => Object.entries(localStorage).some(([key, value]) => key.includes(name) && value.includes(words)),
    [resource, text],
  );
}

test("without a connection the feed with its pictures, the calendar, the contacts and an opened document read", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const attachments = [{ key: await upload(admin, await drawPicture("field")) }];
  const fileKey = await upload(admin, await drawPdf("Satzung", ["Der Beitrag ist im April fällig."]));
  const hours = { start: iso(Date.now()), end: iso(Date.now() + DAY_MS) };
  await admin.call(newsRoutes.create, { body: { title: "Kitzrettung", body: "Um 4 Uhr an der Mühle.", attachments } });
  await admin.call(eventRoutes.create, { body: { title: "Jägerball", ...hours } });
  await admin.call(contactRoutes.create, { body: { name: "Anke Rabeler", role: "Tierärztin", phone: "0171 123" } });
  const { id } = await admin.call(documentRoutes.create, { body: { title: "Satzung", folder: "Verein", fileKey } });
  await server.jobsDone();

  const page = await visit(await addMember(), `/news/documents/${id}`, INSTALLED);
  const post = button(page, /Kitzrettung/);
  await expect(shown(page, "im April fällig")).toBeVisible();
  await button(page, "Zurück").click();
  await expect.poll(pictureWidth(post)).toBeGreaterThan(0);
  await openTab(page, "Mehr");
  await admin.call(newsRoutes.create, { body: { title: "Weg gesperrt", pushed: true } });
  await isStored(page, "news", "Weg gesperrt");
  await isStored(page, "events", "Jägerball");
  await isStored(page, "contacts", "Anke Rabeler");
  await installed(page);

  await page.context().setOffline(true);
  await page.goto("/news");
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(button(page, /Weg gesperrt/)).toBeVisible();
  await expect.poll(pictureWidth(post)).toBeGreaterThan(0);
  await post.click();
  await expect.poll(pictureWidth(button(page, "Foto groß ansehen"))).toBeGreaterThan(0);
  await expect(shown(page, "Um 4 Uhr an der Mühle.")).toBeVisible();

  await openTab(page, "Termine");
  await expect(shown(page, "Jägerball")).toBeVisible();
  await page.goto("/more/contacts");
  await expect(shown(page, "Anke Rabeler")).toBeVisible();
  await page.goto(`/more/documents/${id}`);
  await expect(shown(page, "im April fällig")).toBeVisible();
});
