import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { uploadDot } from "@waidkreis/dev/media/upload";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { groupCentre } from "../src/infrastructure/repositories/territory-repository";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
server.setClock("2027-05-10T22:30:00Z");
const team = await server.foundGroup();
const { admin } = team;
const member = await team.addMember();

const box = (west, east, south = 52.9, north = 53) => [
  { lat: south, lng: west },
  { lat: south, lng: east },
  { lat: north, lng: east },
  { lat: north, lng: west },
];
const draw = (body, by = admin) => by.call(territoryRoutes.create, { body: { name: "Eichengrund", ...body } });
const place = (body) =>
  admin.call(facilityRoutes.create, { body: { type: "hide", name: "Moorkanzel", lat: 52.95, lng: 10.2, ...body } });
const read = ({ id }) => member.call(facilityRoutes.get, { params: { id } });
const fetchFile = (person, key) => outcome(person.attempt(mediaRoutes.read, { params: { key } }));
const noticesAbout = async (person, { id }) =>
  (await person.call(noticeRoutes.list)).items.filter(({ targetId }) => targetId === id).map(({ kind }) => kind);

describe("territories", () => {
  test("a member gets the boundary that the admin drew, without its closing point", async () => {
    const polygon = box(10.1, 10.2);
    const { id } = await draw({ polygon: [...polygon, polygon[0]] });
    expect(await member.call(territoryRoutes.get, { params: { id } })).toMatchObject({ polygon, holes: [] });
  });

  test("crossing edges are refused, when drawing and when changing", async () => {
    const [a, b, c, d] = box(10.1, 10.2);
    const { id } = await draw({ polygon: [a, b, c, d] });
    const body = { name: "Schleife", polygon: [a, b, d, c] };
    for (const route of [territoryRoutes.create, territoryRoutes.update]) {
      expect((await admin.attempt(route, { params: { id }, body })).json().fields).toEqual({ polygon: "edgesCross" });
    }
  });

  test("a change keeps the holes, and cannot leave one outside", async () => {
    const holes = [box(10.17, 10.18, 52.94, 52.96)];
    const { id, hectares } = await draw({ polygon: box(10.1, 10.2), holes });
    const changed = await admin.call(territoryRoutes.update, { params: { id }, body: { polygon: box(10, 10.2) } });
    expect(changed.holes).toEqual(holes);
    expect(changed.hectares / hectares).toBeCloseTo(198 / 98, 3);
    const refused = await admin.attempt(territoryRoutes.update, { params: { id }, body: { polygon: box(10, 10.1) } });
    expect(refused.json().fields).toEqual({ polygon: "strayHole" });
  });

  test("a group's centre weighs its territories by area, and goes with the last one", async () => {
    const other = await server.foundGroup();
    const drawn = [
      await draw({ polygon: box(10, 10.3) }, other.admin),
      await draw({ polygon: box(10.3, 10.4) }, other.admin),
    ];
    const centre = () => groupCentre(server.context.db, other.group.id);
    expect(await centre()).toEqual({ lat: expect.closeTo(52.95, 6), lng: expect.closeTo(10.2, 6) });
    for (const { id } of drawn) await other.admin.call(territoryRoutes.remove, { params: { id } });
    expect(await centre()).toBeUndefined();
  });
});

describe("facilities", () => {
  test("only a hide is reservable unless the admin says otherwise", async () => {
    const made = [await place(), await place({ type: "camera" }), await place({ type: "bait", reservable: true })];
    expect(made.map(({ reservable }) => reservable)).toEqual([true, false, true]);
  });

  test("renaming keeps the photos; taking one off, or deleting the facility, removes the files", async () => {
    const [kept, dropped, ofDefect] = [await uploadDot(admin), await uploadDot(admin), await uploadDot(member)];
    const facility = await place({ photoKeys: [kept, dropped] });
    const params = { id: facility.id };
    await member.call(facilityRoutes.reportDefect, {
      body: { facilityId: facility.id, description: "Dach", photoKeys: [ofDefect] },
    });
    await admin.call(facilityRoutes.update, { params, body: { name: "Alte Kanzel" } });
    expect(await read(facility)).toEqual({ ...facility, name: "Alte Kanzel" });
    await admin.call(facilityRoutes.update, { params, body: { photoKeys: [kept] } });
    expect([await fetchFile(member, kept), await fetchFile(admin, ofDefect)]).toEqual(["200", "200"]);
    expect(await fetchFile(admin, dropped)).toMatch(/^404/);
    await admin.call(facilityRoutes.remove, { params });
    expect(await fetchFile(admin, kept)).toMatch(/^404/);
    expect(await fetchFile(member, ofDefect)).toMatch(/^404/);
  });

  test.each([
    ["closing a stand", facilityRoutes.update, { closed: true }, "standClosed"],
    ["making a stand unreservable", facilityRoutes.update, { reservable: false }, "standUnreservable"],
    ["deleting a stand", facilityRoutes.remove, undefined, "standDeleted"],
  ])("%s cancels its reservations, tells the holder and allows no new one", async (_, route, body, kind) => {
    const stand = await place();
    const slot = { facilityId: stand.id, start: "2027-05-12T04:00:00Z", end: "2027-05-12T07:00:00Z" };
    await member.call(reservationRoutes.create, { body: slot });
    await admin.call(route, { params: { id: stand.id }, body });
    expect((await member.call(reservationRoutes.mine)).items).toEqual([]);
    expect(await noticesAbout(member, stand)).toEqual([kind]);
    expect(await outcome(member.attempt(reservationRoutes.create, { body: slot }))).toMatch(/^40[49]/);
  });

  test("opening a stand again forgets why it was closed", async () => {
    const stand = await place({ closed: true, closedReason: "Leiter morsch" });
    await admin.call(facilityRoutes.update, { params: { id: stand.id }, body: { closed: false } });
    expect(await read(stand)).toMatchObject({ closed: false, closedReason: "" });
  });
});

describe("a stand's condition", () => {
  const report = (person, { id }, more) =>
    person.call(facilityRoutes.reportDefect, { body: { facilityId: id, description: "Sprosse morsch", ...more } });
  const defectsOf = async ({ id }) =>
    (await admin.call(facilityRoutes.listDefects)).items.filter(({ facilityId }) => facilityId === id);

  test("a defect sent twice is stored once, and the admin is told once", async () => {
    const [stand, id] = [await place(), randomUUID()];
    const first = await report(member, stand, { id });
    expect(await report(member, stand, { id })).toEqual(first);
    expect(await defectsOf(stand)).toEqual([first]);
    expect(await noticesAbout(admin, stand)).toEqual(["defectReported"]);
  });

  test("deleting a stand withdraws the notices of its defects", async () => {
    const stand = await place();
    await report(member, stand);
    await admin.call(facilityRoutes.remove, { params: { id: stand.id } });
    expect(await noticesAbout(admin, stand)).toEqual([]);
  });

  test("a defect is cleared by its author or an admin, and by nobody else", async () => {
    const stand = await place();
    const [ofAdmin, one, other] = [
      await report(admin, stand),
      await report(member, stand),
      await report(member, stand),
    ];
    const clear = (person, { id }) => outcome(person.attempt(facilityRoutes.clearDefect, { params: { id } }));
    expect([await clear(member, ofAdmin), await clear(member, one), await clear(admin, other)]).toEqual([
      "403 notAllowed",
      "200",
      "200",
    ]);
    expect(await defectsOf(stand)).toEqual([ofAdmin]);
  });

  test("a defect outlasts its author's account, without the name", async () => {
    const [stand, leaver] = [await place(), await team.addMember()];
    await report(leaver, stand);
    await leaver.call(accountRoutes.remove);
    expect(await defectsOf(stand)).toMatchObject([{ userId: null, authorName: null }]);
  });

  test("the latest check counts, in whatever order they are entered or removed", async () => {
    const stand = await place();
    const check = (checkedOn) => admin.call(facilityRoutes.recordCheck, { body: { facilityId: stand.id, checkedOn } });
    const [latest, earlier] = [await check("2027-04-02"), await check("2026-03-28")];
    expect((await read(stand)).checkedOn).toBe("2027-04-02");
    await admin.call(facilityRoutes.removeCheck, { params: { id: latest.id } });
    expect((await read(stand)).checkedOn).toBe("2026-03-28");
    expect((await member.call(facilityRoutes.listChecks, { query: { facilityId: stand.id } })).items).toEqual([
      earlier,
    ]);
  });

  test("a check can be of the group's today, but not of its tomorrow", async () => {
    const { id: facilityId } = await place();
    const check = (checkedOn) =>
      outcome(admin.attempt(facilityRoutes.recordCheck, { body: { facilityId, checkedOn } }));
    expect([await check("2027-05-11"), await check("2027-05-12")]).toEqual(["200", "400 invalid"]);
  });
});
