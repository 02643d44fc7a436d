import { waitIfNearMidnight } from "@waidkreis/backend/tests/support/midnight";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { readClip } from "@waidkreis/dev/media/clips";
import { drawPdf } from "@waidkreis/dev/media/pdfs";
import { drawPicture } from "@waidkreis/dev/media/pictures";
import { upload } from "@waidkreis/dev/media/upload";
import { attach } from "./attach";
import { answer, button, expect, field, shown, test } from "./fixtures";

test("an admin writes a post with files, edits, pins and deletes it", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const page = await visit(admin, "/news");
  await expect(shown(page, "Noch keine Neuigkeiten")).toBeVisible();

  await button(page, "Neuer Beitrag").click();
  await field(page, "Überschrift").fill("Kitzrettung");
  await attach(
    page,
    { name: "wiese.jpg", mimeType: "image/jpeg", buffer: await drawPicture("field") },
    { name: "Plan.pdf", mimeType: "application/pdf", buffer: await drawPdf("Plan") },
  );
  await page.getByRole("switch", { name: /^Als Mitteilung/ }).click();
  await waitIfNearMidnight();
  await button(page, "Veröffentlichen").click();

  await button(page, /^Heute Kitzrettung/i).click();
  await button(page, "Bearbeiten").click();
  await field(page, "Text").fill("Um 4 Uhr an der Mühle.");
  await button(page, "Speichern").click();
  await button(page, "Anheften").click();
  await expect(button(page, "Lösen")).toBeVisible();
  expect((await admin.call(newsRoutes.list)).items).toMatchObject([
    {
      body: "Um 4 Uhr an der Mühle.",
      pinned: true,
      pushed: true,
      attachments: [{ kind: "image" }, { kind: "pdf", name: "Plan.pdf" }],
    },
  ]);

  await button(page, "Löschen").click();
  await answer(page, "Löschen");
  await expect(shown(page, "Noch keine Neuigkeiten")).toBeVisible();
});

test("a member follows a post's link, shares it, plays its video and reads its PDF", async ({ server, visit }) => {
  const { admin, addMember } = await server.foundGroup();
  const { video, poster } = await readClip("boar");
  const attachments = [
    { key: await upload(admin, video, poster) },
    { key: await upload(admin, await drawPdf("Merkblatt")), name: "Merkblatt.pdf" },
  ];
  const body = `Siehe ${server.origin}/calendar. <b>Nicht</b> file:///bilder`;
  const { id } = await admin.call(newsRoutes.create, { body: { title: "Sauen", body, attachments } });
  const page = await visit(await addMember(), `/news/posts/${id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });

  await expect(shown(page, body)).toBeVisible();
  await expect(page.getByRole("link")).toHaveAttribute("href", `${server.origin}/calendar`);
  await expect(button(page, "Bearbeiten")).toBeHidden();
  await button(page, "Teilen").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`Sauen\n\n${body}\n\n${page.url()}`);

  await button(page, "Video abspielen").click();
  await expect.poll(() => page.locator("video").evaluate((player) => player.currentTime)).toBeGreaterThan(0);
  await button(page, "Merkblatt.pdf").click();
  await expect(page.locator("canvas")).toBeVisible();
});

test("the feed loads older posts as it is scrolled", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  for (let n = 1; n <= 25; n++) await admin.call(newsRoutes.create, { body: { title: `Rundschreiben ${n}` } });
  const page = await visit(admin, "/news");
  await button(page, /Rundschreiben 25$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /Rundschreiben 1$/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});
