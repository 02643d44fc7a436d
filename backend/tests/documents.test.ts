import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { stillClip } from "@waidkreis/dev/media/clips";
import { drawPdf } from "@waidkreis/dev/media/pdfs";
import { upload, uploadDot } from "@waidkreis/dev/media/upload";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { storedFiles } from "./support/stored-files";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const { admin, addMember, group } = await server.foundGroup();
const member = await addMember();
const pdf = await drawPdf("Satzung");

const fields = async () => ({
  id: randomUUID(),
  folder: "Verein",
  title: "Satzung",
  fileKey: await upload(admin, pdf),
});
const add = async () => admin.call(documentRoutes.create, { body: await fields() });

async function noticesOf(targetId) {
  await server.jobsDone();
  return (await member.call(noticeRoutes.list)).items.filter((notice) => notice.targetId === targetId);
}

test("a member finds a new document in the list, is told of it once, and reads the very file", async () => {
  const body = await fields();
  const document = await admin.call(documentRoutes.create, { body });
  expect(document).toMatchObject({ ...body, groupId: group.id, sizeBytes: pdf.length, contentType: "application/pdf" });
  expect(await admin.call(documentRoutes.create, { body })).toEqual(document);
  expect((await member.call(documentRoutes.list)).items).toEqual([document]);
  expect(await noticesOf(document.id)).toMatchObject([{ topic: "documents", alert: true }]);
  expect(pdf.equals(await member.call(mediaRoutes.read, { params: { key: document.fileKey } }))).toBe(true);
});

test("another admin renames and moves it, which keeps its file and date and pushes nothing", async () => {
  const [document, deputy] = [await add(), await addMember({}, { status: "active", role: "admin" })];
  const params = { id: document.id };
  const renamed = await deputy.call(documentRoutes.update, { params, body: { title: "Satzung 2027" } });
  expect(renamed).toEqual({ ...document, title: "Satzung 2027" });
  const body = { folder: "Archiv", fileKey: document.fileKey };
  expect(await deputy.call(documentRoutes.update, { params, body })).toEqual({ ...renamed, folder: "Archiv" });
  expect(await noticesOf(document.id)).toHaveLength(1);
  expect(await storedFiles(server)).toContain(document.fileKey);
});

test("a replaced file leaves the store, and the document describes the new one", async () => {
  const { id, fileKey } = await add();
  const changed = await admin.call(documentRoutes.update, {
    params: { id },
    body: { fileKey: await uploadDot(admin) },
  });
  expect(changed.contentType).toBe("image/jpeg");
  expect(await member.call(mediaRoutes.read, { params: { key: changed.fileKey } })).toHaveLength(changed.sizeBytes);
  expect(await storedFiles(server)).not.toContain(fileKey);
});

test("a video is no document, and the refused change loses nothing", async () => {
  const { id, fileKey } = await add();
  const body = { fileKey: await upload(admin, await stillClip(1)) };
  expect(await outcome(admin.attempt(documentRoutes.update, { params: { id }, body }))).toBe("400 mediaWrongKind");
  expect(await storedFiles(server)).toContain(fileKey);
  expect(await outcome(member.attempt(mediaRoutes.read, { params: { key: fileKey } }))).toBe("200");
});

test("a deleted document leaves list, inbox and store, and a late retry does not bring it back", async () => {
  const body = await fields();
  const { id } = await admin.call(documentRoutes.create, { body });
  await admin.call(documentRoutes.remove, { params: { id } });
  expect(await outcome(admin.attempt(documentRoutes.create, { body }))).toBe("404 deletedSince");
  expect((await member.call(documentRoutes.list)).items.map((document) => document.id)).not.toContain(id);
  expect(await noticesOf(id)).toEqual([]);
  expect(await storedFiles(server)).not.toContain(body.fileKey);
});

test("a file that two documents share stays until the second is deleted", async () => {
  const { id, fileKey } = await add();
  const second = await admin.call(documentRoutes.create, { body: { title: "Kopie", fileKey } });
  await admin.call(documentRoutes.remove, { params: { id } });
  expect(await storedFiles(server)).toContain(fileKey);
  await admin.call(documentRoutes.remove, { params: { id: second.id } });
  expect(await storedFiles(server)).not.toContain(fileKey);
});
