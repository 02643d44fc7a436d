import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { pdfPages } from "./support/pdf-pages";
import { at, groupWithStands, heldBy, hours, reserve, standNotices, tryReserving } from "./support/stands";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const HUNT = hours(16, "08:00", "14:00");
beforeEach(() => server.setClock(at(10, "05:00")));

const seat = (stand, hunter, guestName) => ({ facilityId: stand.id, userId: hunter.id, guestName });

async function drivenHunt() {
  const team = await groupWithStands(server);
  const { admin, oak, moor, gisela, karl } = team;
  const event = await admin.call(eventRoutes.create, { body: { title: "Drückjagd Süd", kind: "drivenHunt", ...HUNT } });
  const params = { id: event.id };
  return {
    ...team,
    params,
    both: [seat(oak, gisela), seat(moor, karl)],
    save: (items, planHours) => admin.attempt(huntRoutes.savePlan, { params, body: { items, ...planHours } }),
    move: (body) => outcome(admin.attempt(eventRoutes.update, { params, body })),
    read: () => karl.call(huntRoutes.plan, { params }),
  };
}

describe("a stand plan", () => {
  test("reserves each stand for the event's hours, for members and guests, and tells each hunter", async () => {
    const { save, read, oak, moor, gisela, karl } = await drivenHunt();
    await save([seat(oak, gisela), seat(moor, gisela, " Uwe Rabe ")]);
    expect(await read()).toMatchObject({
      ...HUNT,
      items: [
        { ...HUNT, guestName: null },
        { ...HUNT, guestName: "Uwe Rabe" },
      ],
    });
    expect(await standNotices(gisela)).toEqual(["standAssigned Eichenkanzel", "standAssigned Moorleiter"]);
    const clash = await tryReserving(karl, moor, hours(16, "06:00", "09:00"));
    expect([clash.statusCode, clash.json().details.name]).toEqual([409, "Uwe Rabe"]);
  });

  test("that clashes on one stand saves nothing, tells nobody and leaves the plan before it", async () => {
    const { save, read, admin, oak, moor, gisela, karl } = await drivenHunt();
    await save([seat(oak, gisela)]);
    const before = await read();
    await reserve(admin, moor, hours(16, "13:30", "17:00"));
    const refused = await save([seat(oak, karl), seat(moor, gisela)]);
    expect([await outcome(refused), refused.json().details.stand]).toEqual(["409 reservationClash", "Moorleiter"]);
    expect([await read(), await standNotices(karl)]).toEqual([before, []]);
  });

  test("saved again tells only those whose stand changed, and lets two hunters swap", async () => {
    const { save, read, both, oak, moor, gisela, karl } = await drivenHunt();
    await save(both);
    const first = await read();
    await save(both);
    expect(await read()).toEqual(first);
    await save([seat(oak, karl), seat(moor, gisela)]);
    await save([seat(moor, gisela)]);
    expect(await standNotices(gisela)).toEqual(["standAssigned Eichenkanzel", "standAssigned Moorleiter"]);
    expect(await standNotices(karl)).toContain("standWithdrawn Eichenkanzel");
    expect(await heldBy(karl)).toEqual([]);
  });

  test("takes no stand twice, no closed stand, no pending member, no stranger and no hours out of bounds", async () => {
    const { save, both, oak, gisela, karl, addMember, addStand } = await drivenHunt();
    const fieldsOf = async (attempt) => (await attempt).json().fields;
    expect(await fieldsOf(save([seat(oak, gisela), seat(oak, karl)]))).toEqual({ "items.1.facilityId": "standTwice" });
    expect(await outcome(save([seat(await addStand("Ruine", { closed: true }), karl)]))).toBe("409 standClosed");
    expect(await outcome(save([seat(oak, await addMember({}, { status: "pending" }))]))).toBe("409 hunterNotActive");
    expect(await outcome(save([seat(oak, await server.signIn())]))).toBe("404 notFound");
    expect(await fieldsOf(save(both, { end: at(17, "08:01") }))).toEqual({ end: "slotTooLong:24" });
    expect(await fieldsOf(save(both, hours(10, "04:00", "09:00")))).toEqual({ start: "startsInPast" });
  });

  test("can be changed while the hunt is on, but not once it is over", async () => {
    const { save, both, oak, gisela } = await drivenHunt();
    await save([seat(oak, gisela)]);
    server.setClock(at(16, "08:30"));
    expect(await outcome(save(both))).toBe("200");
    server.setClock(at(16, "14:00"));
    expect(await outcome(save([seat(oak, gisela)]))).toBe("400 invalid");
  });

  test("that races with single reservations either gets every stand or none", async () => {
    const { save, read, both, oak, moor, admin } = await drivenHunt();
    const round = () => [
      save(both),
      tryReserving(admin, moor, HUNT),
      save(both.toReversed()),
      tryReserving(admin, oak, HUNT),
    ];
    const outcomes = await Promise.all([1, 2, 3, 4].flatMap(round).map(outcome));
    expect(new Set(outcomes)).toEqual(new Set(["200", "409 reservationClash"]));
    expect([(await read()).items.length, (await heldBy(admin)).length].sort()).toEqual([0, 2]);
  });

  test("prints with map, list and the tracking-dog handlers only", async () => {
    const { save, params, admin, oak, moor, gisela, karl } = await drivenHunt();
    const print = async () =>
      (await pdfPages(await karl.call(huntRoutes.printPlan, { params }))).join(" ").replace(/\s+/g, " ");
    expect(await print()).toContain("noch kein Stand vergeben");
    await admin.call(contactRoutes.create, { body: { role: "dogHandler", name: "Jörg Weiß", phone: "0171 3920011" } });
    await admin.call(contactRoutes.create, { body: { role: "wolfOfficer", name: "Ute Wolter" } });
    await save([seat(oak, gisela), seat(moor, karl, "Uwe <Rabe> & Sohn")]);
    const text = await print();
    for (const part of [
      "Samstag, 16. November 2030 · 08:00–14:00",
      "100 m N",
      "Gisela Müller (B) 223 m N",
      "Uwe <Rabe> & Sohn Gast von Karl Vogt",
      "Jörg Weiß 0171 3920011",
    ])
      expect(text).toContain(part);
    expect(text).not.toContain("Ute Wolter");
  });
});

describe("the event", () => {
  test("takes its stands along when it moves, and frees the old hours", async () => {
    const { save, move, both, oak, gisela, admin } = await drivenHunt();
    await save(both);
    await move({ place: "Forsthaus" });
    await move(hours(23, "09:00", "13:00"));
    expect(await heldBy(gisela)).toMatchObject([hours(23, "09:00", "13:00")]);
    expect(await standNotices(gisela)).toEqual(["standAssigned Eichenkanzel", "standMoved Eichenkanzel"]);
    expect(await outcome(tryReserving(admin, oak, HUNT))).toBe("200");
  });

  test("stays where it is when a stand is taken at the new hours", async () => {
    const { save, move, read, both, moor, admin, params } = await drivenHunt();
    await save(both, hours(16, "09:30", "12:30"));
    await reserve(admin, moor, hours(23, "12:00", "15:00"));
    expect(await move(hours(23, "08:00", "14:00"))).toBe("409 reservationClash");
    expect(await admin.call(eventRoutes.get, { params })).toMatchObject(HUNT);
    expect(await move(hours(24, "08:00", "14:00"))).toBe("200");
    expect(await read()).toMatchObject(hours(24, "09:30", "12:30"));
  });

  test("set anew after its day leaves out a stand that was closed meanwhile", async () => {
    const { save, move, read, both, oak, admin } = await drivenHunt();
    await save(both);
    server.setClock(at(17, "10:00"));
    await admin.call(facilityRoutes.update, { params: { id: oak.id }, body: { closed: true } });
    await move(hours(23, "08:00", "14:00"));
    expect((await read()).items).toMatchObject([{ facilityName: "Moorleiter", start: at(23, "08:00") }]);
  });

  test("frees its stands when it is deleted, and tells the hunters", async () => {
    const { save, both, oak, gisela, admin, params } = await drivenHunt();
    await save(both);
    await admin.call(eventRoutes.remove, { params });
    expect(await standNotices(gisela)).toEqual(["standWithdrawn Eichenkanzel"]);
    expect(await outcome(tryReserving(admin, oak, HUNT))).toBe("200");
  });
});

describe("a request that overlaps the move of an event", () => {
  async function countBlockedSessions() {
    const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return (await server.context.db.execute(query)).rowCount;
  }

  /** Pauses the move after it has read the plan, by locking a stand. Returns the outcomes of both requests. */
  async function sendDuringMove({ move, oak }, sendRequest) {
    const outcomes = [];
    await server.context.db.transaction(async (tx) => {
      await tx.execute(sql`select from facilities where id = ${oak.id} for update`);
      outcomes.push(move(hours(17, "08:00", "14:00")));
      await expect.poll(countBlockedSessions).toBe(1);
      outcomes.push(outcome(sendRequest()));
      await expect.poll(countBlockedSessions).toBe(2);
    });
    return Promise.all(outcomes);
  }

  test("to cancel a seat is not undone by the move", async () => {
    const hunt = await drivenHunt();
    await hunt.save(hunt.both);
    const [{ id }] = await heldBy(hunt.gisela);
    await sendDuringMove(hunt, () => hunt.gisela.attempt(reservationRoutes.cancel, { params: { id } }));
    expect(await heldBy(hunt.gisela)).toEqual([]);
  });

  test("to block a seated member causes no deadlock", async () => {
    const hunt = await drivenHunt();
    await hunt.gisela.call(eventRoutes.reply, { params: hunt.params, body: { answer: "yes" } });
    await hunt.save(hunt.both);
    const input = { params: { id: hunt.gisela.id }, body: { status: "blocked" } };
    expect(await sendDuringMove(hunt, () => hunt.admin.attempt(memberRoutes.update, input))).toEqual(["200", "200"]);
  });
});
