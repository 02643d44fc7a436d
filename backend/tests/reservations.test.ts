import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { at, groupWithStands, heldBy, hours, reserve, standNotices, tryReserving } from "./support/stands";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const NOW = at(10, "05:00");
const MORNING = hours(10, "06:00", "09:00");
server.setClock(NOW);
beforeEach(() => server.setClock(NOW));

const { addStand, gisela, karl } = await groupWithStands(server);
const cancel = (person, { id }) => outcome(person.attempt(reservationRoutes.cancel, { params: { id } }));
const onStand = async (person, stand, day) =>
  (await person.call(reservationRoutes.ofGroup, { query: { day } })).items.filter((one) => one.facilityId === stand.id);

describe("reserving", () => {
  test("a clash names who holds the stand and when, and slots that only touch both stand", async () => {
    const stand = await addStand("Buchenkanzel");
    await reserve(gisela, stand, MORNING);
    const clash = await tryReserving(karl, stand, hours(10, "08:00", "10:00"));
    expect(await outcome(clash)).toBe("409 reservationClash");
    expect(clash.json().details).toMatchObject({ name: "Gisela Müller", stand: "Buchenkanzel", ...MORNING });
    await reserve(karl, stand, hours(10, "09:00", "10:00"));
    await reserve(karl, stand, hours(10, "05:30", "06:00"));
    expect((await onStand(karl, stand)).map((one) => one.userName)).toEqual([
      "Karl Vogt",
      "Gisela Müller",
      "Karl Vogt",
    ]);
  });

  test("200 racers for one slot store exactly one, and the rest get a clash", async () => {
    const stand = await addStand("Wiesenkanzel");
    const racers = Array.from({ length: 200 }, (_, index) => tryReserving(index % 2 ? gisela : karl, stand, MORNING));
    const outcomes = await Promise.all(racers.map(outcome));
    expect(outcomes.sort()).toEqual(["200", ...Array(199).fill("409 reservationClash")]);
    expect(await onStand(karl, stand)).toHaveLength(1);
  });

  test("the database itself refuses an overlap", async () => {
    const { id } = await reserve(gisela, await addStand("Erlenleiter"), MORNING);
    const columns = 'group_id, facility_id, user_id, start, "end"';
    const copy = `insert into reservations (${columns}) select ${columns} from reservations where id = $1`;
    await expect(server.context.db.$client.query(copy, [id])).rejects.toThrow("reservations_never_overlap");
  });

  test.each([
    ["30 minutes", hours(10, "06:00", "06:30"), undefined],
    ["29 minutes", hours(10, "06:00", "06:29"), { end: "slotTooShort:30" }],
    ["an end before the start", hours(10, "09:00", "06:00"), { end: "slotTooShort:30" }],
    ["24 hours", { start: at(10, "06:00"), end: at(11, "06:00") }, undefined],
    ["24 hours and a minute", { start: at(10, "06:00"), end: at(11, "06:01") }, { end: "slotTooLong:24" }],
    ["a start five minutes ago", hours(10, "04:55", "06:00"), undefined],
    ["a start six minutes ago", hours(10, "04:54", "06:00"), { start: "startsInPast" }],
    [
      "the night when clocks go forward",
      { start: "2031-03-29T18:00:00+01:00", end: "2031-03-30T19:00:00+02:00" },
      undefined,
    ],
    [
      "20 minutes across that change",
      { start: "2031-03-30T01:50:00+01:00", end: "2031-03-30T03:10:00+02:00" },
      { end: "slotTooShort:30" },
    ],
    [
      "the night when clocks go back",
      { start: "2031-10-25T20:00:00+02:00", end: "2031-10-26T06:00:00+01:00" },
      undefined,
    ],
    [
      "25 hours across that change",
      { start: "2031-10-25T18:00:00+02:00", end: "2031-10-26T18:00:00+01:00" },
      { end: "slotTooLong:24" },
    ],
  ])("judges %s by elapsed time", async (_, slot, fields) => {
    const answer = await tryReserving(gisela, await addStand("Leiter"), slot);
    expect([answer.statusCode, answer.json().fields]).toEqual([fields ? 400 : 200, fields]);
  });

  test("a closed stand and a trap cannot be reserved", async () => {
    const [closed, trap] = [await addStand("Alte Leiter", { closed: true }), await addStand("Falle", { type: "trap" })];
    expect(await outcome(tryReserving(gisela, closed, MORNING))).toBe("409 standClosed");
    expect(await outcome(tryReserving(gisela, trap, MORNING))).toBe("409 standNotReservable");
  });

  test("a repeat gets the same record, also at once and after the start, and revives no cancelled one", async () => {
    const [stand, fields] = [await addStand("Grenzkanzel"), { id: randomUUID(), ...MORNING }];
    const [first, second] = await Promise.all([reserve(gisela, stand, fields), reserve(gisela, stand, fields)]);
    expect(second).toEqual(first);
    await cancel(gisela, first);
    expect(await reserve(gisela, stand, fields)).toEqual({ ...first, status: "cancelled" });
    expect(await outcome(tryReserving(karl, stand, fields))).toBe("409 idTaken");
    server.setClock(at(10, "07:00"));
    expect(await reserve(gisela, stand, fields)).toEqual({ ...first, status: "cancelled" });
  });
});

describe("reading", () => {
  test("a night shows on both its days, and stays upcoming until it ends", async () => {
    const stand = await addStand("Saukanzel");
    const night = await reserve(karl, stand, { start: at(20, "21:00"), end: at(21, "02:00") });
    const days = await Promise.all([19, 20, 21, 22].map((day) => onStand(gisela, stand, `2030-11-${day}`)));
    expect(days).toEqual([[], [night], [night], []]);
    server.setClock(at(21, "01:59"));
    expect(await heldBy(karl)).toEqual([night]);
    server.setClock(at(21, "23:59"));
    expect([await heldBy(karl), await onStand(gisela, stand)]).toEqual([[], [night]]);
    server.setClock(at(22, "00:00"));
    expect([await onStand(gisela, stand), await onStand(gisela, stand, "2030-11-20")]).toEqual([[], [night]]);
  });
});

describe("cancelling", () => {
  test("only the holder cancels, any number of times, and that frees the slot", async () => {
    const stand = await addStand("Feldkanzel");
    const held = await reserve(gisela, stand, MORNING);
    expect([await cancel(karl, held), await cancel(gisela, held), await cancel(gisela, held)]).toEqual([
      "403 notAllowed",
      "200",
      "200",
    ]);
    expect(await outcome(tryReserving(karl, stand, MORNING))).toBe("200");
  });

  test("closing, making unreservable and deleting a stand cancel what is to come and tell the holder", async () => {
    const { admin, oak, moor, karl, addStand } = await groupWithStands(server);
    const ruin = await addStand("Ruine");
    const past = await reserve(karl, oak, MORNING);
    for (const stand of [oak, moor, ruin]) await reserve(karl, stand, hours(12, "06:00", "09:00"));
    server.setClock(at(11, "12:00"));
    await admin.call(facilityRoutes.update, { params: { id: oak.id }, body: { closed: true } });
    await admin.call(facilityRoutes.update, { params: { id: moor.id }, body: { reservable: false } });
    await admin.call(facilityRoutes.remove, { params: { id: ruin.id } });
    expect([await heldBy(karl), await onStand(karl, oak, "2030-11-10")]).toEqual([[], [past]]);
    expect(await standNotices(karl)).toEqual([
      "standClosed Eichenkanzel",
      "standDeleted Ruine",
      "standUnreservable Moorleiter",
    ]);
  });

  test("blocking a member and deleting an account free their stands", async () => {
    const { admin, oak, moor, gisela, karl } = await groupWithStands(server);
    await reserve(gisela, oak, MORNING);
    await reserve(karl, moor, MORNING);
    await admin.call(memberRoutes.update, { params: { id: gisela.id }, body: { status: "blocked" } });
    await karl.call(accountRoutes.remove);
    expect((await admin.call(reservationRoutes.ofGroup)).items).toEqual([]);
  });
});
