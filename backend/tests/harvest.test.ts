import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { HOUR_MS, iso } from "@waidkreis/contracts/rules/time";
import { randomUUID } from "node:crypto";
import { afterEach, describe, expect, test } from "vitest";
import { huntingParty, SEASON, SHOT, YEARLING } from "./support/hunting-party";
import { testServer } from "./support/test-server";

const server = await testServer();
const { get, update, remove, book, dismiss, revisions } = harvestRoutes;
const noticesOf = async (person) =>
  (await person.call(noticeRoutes.list)).items.map(({ kind }) => kind).filter((kind) => kind.startsWith("shot"));
afterEach(() => server.setClock());

describe("the quota", () => {
  test("200 racing shots on a target of 10 store exactly 10", async () => {
    const party = await huntingParty(server, 10);
    const outcomes = await Promise.all(Array.from({ length: 200 }, () => party.tryReport()));
    expect(outcomes.sort()).toEqual([...Array(10).fill("200"), ...Array(190).fill("409 targetExceeded")]);
    expect(await party.reports({ status: "any" })).toHaveLength(10);
    expect(await party.lines()).toMatchObject([{ shot: 10, light: "red" }]);
  });

  test("counts heads, and says how many are free when it refuses", async () => {
    const party = await huntingParty(server);
    const ducks = { species: "mallard", ageClass: "any" };
    await party.plan(15, ducks);
    await party.report({ ...ducks, count: 12 });
    const refused = await party.member.attempt(harvestRoutes.create, { body: { ...SHOT, ...ducks, count: 4 } });
    expect(refused.json().details).toEqual({ shot: 12, target: 15, free: 3 });
    expect(await party.tryReport({ ...ducks, count: 3 })).toBe("200");
  });

  test("red blocks only shots, of that class and season", async () => {
    const party = await huntingParty(server, 0);
    expect(await party.tryReport()).toBe("409 targetExceeded");
    for (const facts of [
      { category: "fallen" },
      { category: "wolfKill" },
      { ageClass: "kid" },
      { at: "2025-03-31T23:59:00+02:00" },
    ])
      await party.report(facts);
    expect(await party.lines()).toEqual([
      { ...YEARLING, ageClass: "kid", target: null, shot: 1, fallen: 0, wolfKill: 0, light: "grey" },
      { ...YEARLING, target: 0, shot: 0, fallen: 1, wolfKill: 1, light: "red" },
    ]);
  });

  test("a repeat of the last free head counts once and is no conflict, and does not undo a void", async () => {
    const party = await huntingParty(server, 1);
    const id = randomUUID();
    const [first, second] = await Promise.all([party.report({ id }), party.report({ id })]);
    expect(second).toEqual(first);
    expect(await party.tryReport({ id }, party.admin)).toBe("409 idTaken");
    await party.tryOn(remove, first);
    expect(await party.report({ id })).toMatchObject({ status: "voided" });
    expect(await party.lines()).toMatchObject([{ shot: 0 }]);
  });

  test("lowering a target deletes nothing, and clearing it is not 0", async () => {
    const party = await huntingParty(server, 5);
    await party.report({ count: 3 });
    expect(await party.plan(2)).toMatchObject({ shot: 3, target: 2, light: "red" });
    expect(await party.plan(null)).toMatchObject({ shot: 3, target: null, light: "grey" });
  });

  test("copying last season's targets leaves those that are set", async () => {
    const party = await huntingParty(server, 10);
    await party.plan(4, { ageClass: "doe" });
    await party.plan(0, { season: "2026/27" });
    const copy = () => party.admin.call(harvestRoutes.copyTargets, { body: { season: "2026/27" } });
    expect([await copy(), await copy()]).toEqual([{ copied: 1 }, { copied: 0 }]);
    expect((await party.lines("2026/27")).map(({ target }) => target)).toEqual([0, 4]);
  });
});

describe("a report", async () => {
  const shared = await huntingParty(server);

  test.each([
    [{ species: "Reh" }, { species: "invalid" }],
    [{ species: "wolf", ageClass: "any" }, { species: "invalid" }],
    [{ ageClass: "sow" }, { ageClass: "ageClass" }],
    [{ ageClass: "constructor" }, { ageClass: "ageClass" }],
    [{ ageClass: "unknown" }, { ageClass: "ageClassOfShot" }],
    [{ at: iso(Date.now() + HOUR_MS) }, { at: "inFuture" }],
    [{ lat: 52 }, { lng: "required" }],
    [{ count: 0 }, { count: "tooSmall:1" }],
  ])("names the wrong field (case %#)", async (facts, fields) => {
    const refused = await shared.member.attempt(harvestRoutes.create, { body: { ...SHOT, ...facts } });
    expect(refused.json().fields).toEqual(fields);
  });

  test("gets its season, author, status and implied sex from the server", async () => {
    const claimed = { season: "2020/21", userId: shared.admin.id, status: "waiting", roadKill: true };
    expect(await shared.report({ ...claimed, at: "2025-03-31T22:30:00Z" })).toMatchObject({
      season: SEASON,
      userId: shared.member.id,
      status: "booked",
      sex: "m",
      roadKill: false,
    });
  });

  test("is shown to its author and the admins only", async () => {
    const report = await shared.report();
    const other = await shared.addMember();
    expect(await shared.reports({ author: "anyone" }, other)).toEqual([]);
    for (const route of [get, revisions, remove])
      expect(await shared.tryOn(route, report, undefined, other)).toBe("403 notAllowed");
  });

  test("stays, with its totals and without a name, when its author's account is deleted", async () => {
    const party = await huntingParty(server);
    const leaver = await party.addMember({ displayName: "Otto Weg" });
    const report = await party.report({}, leaver);
    await party.tryOn(update, report, { count: 2 }, leaver);
    await leaver.call(accountRoutes.remove);
    expect(await party.reports()).toMatchObject([{ userId: null, userName: null }]);
    expect((await party.admin.call(revisions, { params: report })).items).toMatchObject([{ userName: null }]);
    expect(await party.lines()).toMatchObject([{ shot: 2 }]);
    expect(await party.csv(harvestRoutes.listCsv)).toMatchObject([{ "Erleger/Finder": "gelöschter Nutzer" }]);
  });
});

describe("corrections", () => {
  test("keep who changed what, once", async () => {
    const party = await huntingParty(server);
    const report = await party.report({ remark: "Am Bach" });
    const twice = async (...attempt) => [await party.tryOn(...attempt), await party.tryOn(...attempt)];
    expect(await twice(update, report, { ...SHOT, ageClass: "doe" }, party.member)).toEqual(["200", "200"]);
    expect(await twice(remove, report)).toEqual(["200", "200"]);
    const { items } = await party.member.call(revisions, { params: report });
    expect(items.map(({ action, userName, before, after }) => [action, userName, before, after])).toEqual([
      ["corrected", "Gisela Müller", { ageClass: "yearling", sex: "m" }, { ageClass: "doe", sex: "f" }],
      ["voided", "Heinrich Brandt", {}, {}],
    ]);
    expect([await party.reports(), await party.lines()]).toEqual([[], []]);
    expect(await party.tryOn(update, report, { count: 2 })).toBe("409 harvestReportClosed");
  });

  test("are open to the author for a day, and to admins always", async () => {
    const party = await huntingParty(server);
    const report = await party.report();
    server.setClock(iso(Date.now() + 25 * HOUR_MS));
    expect(await party.tryOn(update, report, { count: 2 }, party.member)).toBe("403 correctionTooLate");
    expect(await party.tryOn(remove, report, undefined, party.member)).toBe("403 correctionTooLate");
    expect(await party.tryOn(update, report, { count: 2 })).toBe("200");
  });

  test("pass the quota check only where they add a shot", async () => {
    const party = await huntingParty(server);
    const shot = await party.report({ count: 3 });
    const others = [{ category: "fallen" }, { ageClass: "kid" }, { at: "2024-06-01T05:00:00Z" }];
    await party.plan(1);
    for (const facts of others)
      expect(await party.tryOn(update, await party.report(facts), SHOT)).toBe("409 targetExceeded");
    expect(await party.tryOn(update, shot, { count: 4 })).toBe("409 targetExceeded");
    expect(await party.tryOn(update, shot, { weightKg: 40 })).toBe("200");
    expect(await party.tryOn(update, shot, { count: 2 })).toBe("200");
  });

  test("that race in opposite directions, among new reports, all succeed", async () => {
    const party = await huntingParty(server);
    const classes = Array.from({ length: 20 }, (_, index) => (index % 2 ? ["kid", "doe"] : ["doe", "kid"]));
    const outcomes = await Promise.all(
      classes.map(async ([from, to]) => party.tryOn(update, await party.report({ ageClass: from }), { ageClass: to })),
    );
    expect(new Set(outcomes)).toEqual(new Set(["200"]));
    expect(await party.lines()).toMatchObject([{ shot: 10 }, { shot: 10 }]);
  });
});

describe("a shot that is passed on", () => {
  test("is simply booked if it fits", async () => {
    const party = await huntingParty(server, 1);
    expect(await party.report({ passOn: true })).toMatchObject({ status: "booked" });
  });

  test("waits outside the totals until the target is raised, and is booked once", async () => {
    const party = await huntingParty(server, 0);
    const id = randomUUID();
    expect(await party.tryReport({ id })).toBe("409 targetExceeded");
    const shot = await party.report({ id, passOn: true });
    expect([await party.reports(), await party.reports({ status: "waiting" })]).toEqual([[], [shot]]);
    expect(await party.tryOn(book, shot)).toBe("409 targetExceeded");
    expect(await noticesOf(party.admin)).toEqual(["shotPassedOn"]);
    expect(await Promise.all([1, 2].map(() => party.tryOn(book, shot, { target: 1 })))).toEqual(["200", "200"]);
    expect(await party.lines()).toMatchObject([{ target: 1, shot: 1 }]);
    expect([await noticesOf(party.admin), await noticesOf(party.member)]).toEqual([[], ["shotBooked"]]);
    expect(await party.tryOn(dismiss, shot)).toBe("409 shotDecided");
  });

  test("does not lower a target that was raised further meanwhile", async () => {
    const party = await huntingParty(server, 0);
    const shot = await party.report({ passOn: true });
    await party.plan(5);
    await party.tryOn(book, shot, { target: 1 });
    expect(await party.lines()).toMatchObject([{ target: 5, shot: 1 }]);
  });

  test("cannot be booked once it is dismissed, and its author is told", async () => {
    const party = await huntingParty(server, 0);
    const shot = await party.report({ passOn: true });
    await party.tryOn(dismiss, shot);
    expect(await party.tryOn(book, shot, { target: 1 })).toBe("409 shotDecided");
    expect(await party.lines()).toMatchObject([{ target: 0, shot: 0 }]);
    expect(await noticesOf(party.member)).toEqual(["shotDismissed"]);
  });
});

describe("changing the hunting year", () => {
  const change = (party, body) => party.admin.call(groupRoutes.update, { body });

  test("to start in January moves the reports and keeps the targets", async () => {
    const party = await huntingParty(server, 10);
    await party.report();
    await party.report({ at: "2026-01-10T08:00:00Z", count: 2 });
    await change(party, { seasonStartMonth: 1 });
    expect((await party.reports()).map(({ season }) => season)).toEqual(["2026", "2025"]);
    expect(await party.lines("2025")).toMatchObject([{ target: 10, shot: 1 }]);
    expect(await party.lines("2026")).toMatchObject([{ target: null, shot: 2 }]);
    await expect(party.plan(3)).rejects.toThrow("season (season)");
  });

  test("to another time zone also moves the reports that arrive meanwhile", async () => {
    const party = await huntingParty(server);
    const reports = () => Array.from({ length: 10 }, () => party.report({ at: "2025-04-01T00:30:00+02:00" }));
    await Promise.all([...reports(), change(party, { timeZone: "Europe/London" }), ...reports()]);
    expect([await party.lines(), await party.lines("2024/25")]).toMatchObject([[], [{ shot: 20 }]]);
  });
});
