import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { uploadDot } from "@waidkreis/dev/media/upload";
import { diamondAt, draftAdvert, drawTerritory, placeAdvert } from "@waidkreis/dev/server/adverts";
import { afterEach, describe, expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
afterEach(() => server.setClock());

const titles = async (person, route) => (await person.call(route)).items.map(({ title }) => title);
const feedOf = (person) => titles(person, advertRoutes.feed);
const review = (admin, { id }, body = { approved: true }) =>
  outcome(admin.attempt(advertRoutes.review, { params: { advertId: id }, body }));

let regions = 0;

/** A group and a business out of reach of those of every other test. */
async function region() {
  const origin = -400 * regions++;
  const business = await server.addAdvertiser();
  async function addGroup(kilometres) {
    const team = await server.foundGroup();
    return { ...team, territory: await drawTerritory(team.admin, origin + kilometres) };
  }
  return {
    ...(await addGroup(0)),
    origin,
    business,
    addGroup,
    place: (kilometres, fields) => placeAdvert(business, origin + kilometres, { title: `${kilometres} km`, ...fields }),
    statusOf: async ({ id }) => (await business.call(advertRoutes.get, { params: { id } })).status,
  };
}

describe("reach", () => {
  test("an admin sees submitted adverts within 90 km, and members the approved ones, nearest first", async () => {
    const { admin, addMember, business, origin, place } = await region();
    const member = await addMember();
    const placed = [await place(80), await place(95), await place(-15), await place(70, { lng: 11.3 })];
    placed.push(await draftAdvert(business, origin));
    expect(await titles(admin, advertRoutes.reviews)).toEqual(["-15 km", "80 km"]);
    expect(await feedOf(member)).toEqual([]);
    const answers = await Promise.all(placed.map((advert) => review(admin, advert)));
    expect(answers).toEqual(["200", "404 notFound", "200", "404 notFound", "404 notFound"]);
    expect((await member.call(advertRoutes.feed)).items).toMatchObject([
      { title: "-15 km", advertiserName: "Landhandel Voß", status: "live", distanceKm: expect.closeTo(15, 1) },
      { title: "80 km" },
    ]);
  });

  test("an advert approved by one group does not show in another", async () => {
    const { admin, addGroup, place } = await region();
    const neighbours = await addGroup(20);
    await review(admin, await place(10));
    expect([await feedOf(admin), await feedOf(neighbours.admin)]).toEqual([["10 km"], []]);
  });

  test("an approved advert disappears when the territory moves out of reach or is deleted", async () => {
    const { admin, origin, territory, place } = await region();
    const params = { id: territory.id };
    const moveTo = (km) => admin.call(territoryRoutes.update, { params, body: { polygon: diamondAt(origin + km) } });
    await review(admin, await place(80));
    await moveTo(-11);
    expect(await feedOf(admin)).toEqual([]);
    await moveTo(-9);
    expect(await feedOf(admin)).toEqual(["80 km"]);
    await admin.call(territoryRoutes.remove, { params });
    expect(await feedOf(admin)).toEqual([]);
  });
});

describe("dates", () => {
  test("an advert runs from the group's midnight before its first day to the one after its last", async () => {
    server.setClock("2026-05-31T23:59:00+02:00");
    const { admin, place, statusOf } = await region();
    const advert = await place(5, { startDate: "2026-06-01", endDate: "2026-06-02" });
    await review(admin, advert);
    const seen = [];
    for (const time of ["05-31T23:59", "06-01T00:00", "06-02T23:59", "06-03T00:00"]) {
      server.setClock(`2026-${time}:00+02:00`);
      seen.push(`${(await feedOf(admin)).length} ${await statusOf(advert)}`);
    }
    expect(seen).toEqual(["0 live", "1 live", "1 live", "0 ended"]);
    expect(await titles(admin, advertRoutes.reviews)).toEqual([]);
  });

  test("an end before the start is named, and stores nothing", async () => {
    const business = await server.addAdvertiser();
    const advert = await draftAdvert(business, 0);
    const backwards = { endDate: "2019-12-31" };
    const refusals = [
      await business.attempt(advertRoutes.update, { params: { id: advert.id }, body: backwards }),
      await business.attempt(advertRoutes.create, { body: { ...advert, ...backwards, id: undefined } }),
    ];
    for (const refused of refusals) expect(refused.json().fields).toEqual({ endDate: "endBeforeStart" });
    expect((await business.call(advertRoutes.list)).items).toEqual([advert]);
  });
});

describe("the advertiser", () => {
  test("sees rejected once every group in reach refused, and live once one approved", async () => {
    const { admin, addGroup, place, statusOf } = await region();
    const [neighbours] = [await addGroup(30), await addGroup(150)];
    const advert = await place(10);
    await review(admin, advert, { approved: false });
    expect(await statusOf(advert)).toBe("pending");
    await review(neighbours.admin, advert, { approved: false });
    expect(await statusOf(advert)).toBe("rejected");
    await review(admin, advert);
    expect(await statusOf(advert)).toBe("live");
  });

  test("needs approval again after an edit, and an approval of the old text does not count", async () => {
    const { admin, business, place } = await region();
    const advert = await place(10);
    const edit = (body) => business.call(advertRoutes.update, { params: { id: advert.id }, body });
    await review(admin, advert);
    expect((await edit({ title: advert.title })).status).toBe("live");
    const { status, revision } = await edit({ title: "Neu", status: "live" });
    expect([status, await feedOf(admin)]).toEqual(["pending", []]);
    expect(await review(admin, advert, { approved: true, revision: advert.revision })).toBe("409 advertChanged");
    await review(admin, advert, { approved: true, revision });
    expect(await feedOf(admin)).toEqual(["Neu"]);
  });

  test("cannot put a new business name on an approved advert", async () => {
    const { admin, business, place } = await region();
    await review(admin, await place(10));
    await business.call(accountRoutes.update, { body: { displayName: "Ungeprüft" } });
    expect((await admin.call(advertRoutes.feed)).items).toMatchObject([{ advertiserName: "Landhandel Voß" }]);
  });

  test("withdraws an advert at once, and submits it again without asking anyone twice", async () => {
    const { admin, business, place } = await region();
    const params = { id: (await place(10)).id };
    await review(admin, params);
    expect((await business.call(advertRoutes.withdraw, { params })).status).toBe("draft");
    expect([await feedOf(admin), await titles(admin, advertRoutes.reviews)]).toEqual([[], []]);
    expect((await business.call(advertRoutes.submit, { params })).status).toBe("live");
  });

  test.each([
    ["is blocked", (admin, { id }) => admin.call(memberRoutes.update, { params: { id }, body: { status: "blocked" } })],
    [
      "loses the role",
      (admin, { id }) => admin.call(memberRoutes.update, { params: { id }, body: { role: "member" } }),
    ],
    ["deletes the account", (_, business) => business.call(accountRoutes.remove)],
  ])("leaves the feed when it %s", async (_, end) => {
    const { admin, addMember, origin } = await region();
    const business = await addMember({}, { status: "active", role: "advertiser" });
    await review(admin, await placeAdvert(business, origin));
    expect(await feedOf(admin)).toHaveLength(1);
    await end(admin, business);
    expect(await feedOf(admin)).toEqual([]);
  });
});

test("an advert's picture is readable by those who see the advert, and goes with it", async () => {
  const { admin, addMember, addGroup, business, place } = await region();
  const readers = [business, admin, await addMember(), (await addGroup(150)).admin];
  const key = await uploadDot(business);
  const read = async (reader) => (await reader.attempt(mediaRoutes.read, { params: { key } })).statusCode;
  const advert = await place(10, { imageKey: key });
  expect(await Promise.all(readers.map(read))).toEqual([200, 200, 404, 404]);
  await review(admin, advert);
  expect(await Promise.all(readers.map(read))).toEqual([200, 200, 200, 404]);
  await business.call(advertRoutes.remove, { params: { id: advert.id } });
  expect(await Promise.all(readers.map(read))).toEqual([404, 404, 404, 404]);
});
