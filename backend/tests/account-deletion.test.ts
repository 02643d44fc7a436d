import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { uploadDot } from "@waidkreis/dev/media/upload";
import { expect, test } from "vitest";
import {
  boardTeam,
  idsOn,
  IN_TERRITORY,
  isStored,
  noticesAbout,
  SALE,
  sighting,
  VENISON,
  write,
} from "./support/board-team";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();

test("deleting an account removes its posts with their files and notices, its entry and its reports", async () => {
  const { admin, reader, addMember } = await boardTeam(server);
  const leaver = await addMember({}, { status: "active", role: "admin" });
  const [boardKey, newsKey] = [await uploadDot(leaver), await uploadDot(leaver)];
  const othersPost = await write(reader, SALE);
  const venison = await write(leaver, VENISON);
  await write(leaver, sighting());
  await write(leaver, { kind: "experience", anonymous: true, body: "Verschlafen.", mediaKeys: [boardKey] });
  const attachments = [{ key: newsKey, name: "wiese.jpg" }];
  await leaver.call(newsRoutes.create, { body: { title: "Kitzrettung", body: "Helfer gesucht.", attachments } });
  await leaver.call(boardRoutes.joinRegister);
  await leaver.call(moderationRoutes.complain, { body: { postId: othersPost.id, reason: "spam" } });
  await reader.call(moderationRoutes.hidePost, { params: { id: venison.id } });

  const traces = async () => ({
    board: (await idsOn(admin)).length > 1,
    map: (await idsOn(admin, boardRoutes.sightings)).length > 0,
    news: (await idsOn(admin, newsRoutes.list)).length > 0,
    register: (await idsOn(admin, boardRoutes.register)).length > 0,
    reports: (await admin.call(moderationRoutes.waiting)).reportedPosts.length > 0,
    hidden: (await reader.call(moderationRoutes.hidden)).posts.length > 0,
    notices: (await noticesAbout(server, reader, venison)).length > 0,
    boardFile: await isStored(server, boardKey),
    newsFile: await isStored(server, newsKey),
  });
  const where = async (there) => Object.entries(await traces()).filter(([, found]) => found === there);
  expect(await where(false)).toEqual([]);
  await leaver.call(accountRoutes.remove);
  expect(await where(true)).toEqual([]);
  expect(await idsOn(admin)).toEqual([othersPost.id]);
});

test("deleting an account frees its stands, and leaves its harvest by a deleted user", async () => {
  const { admin, author: leaver, reader } = await boardTeam(server);
  const hide = await admin.call(facilityRoutes.create, {
    body: { type: "hide", name: "Eichenkanzel", ...IN_TERRITORY },
  });
  const slot = { body: { facilityId: hide.id, start: "2090-05-01T04:00:00Z", end: "2090-05-01T07:00:00Z" } };
  await leaver.call(reservationRoutes.create, slot);
  const shot = { species: "roeDeer", ageClass: "buck", sex: "m", category: "shot", at: "2025-05-16T05:10:00+02:00" };
  const report = await leaver.call(harvestRoutes.create, { body: shot });
  expect(await outcome(reader.attempt(reservationRoutes.create, slot))).toBe("409 reservationClash");

  await leaver.call(accountRoutes.remove);
  expect(await idsOn(reader, reservationRoutes.ofGroup)).toEqual([]);
  expect(await outcome(reader.attempt(reservationRoutes.create, slot))).toBe("200");
  const query = { season: "2025/26" };
  expect((await admin.call(harvestRoutes.list, { query })).items).toMatchObject([
    { id: report.id, userId: null, userName: null },
  ]);
  expect((await admin.call(harvestRoutes.overview, { query })).items).toMatchObject([{ ageClass: "buck", shot: 1 }]);
  const list = String(await admin.call(harvestRoutes.listCsv, { query }));
  expect(list).toMatch(/gelöschter Nutzer/i);
  expect(list).not.toContain("Quast");
});
