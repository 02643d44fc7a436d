import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import ICAL from "ical.js";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const meeting = { title: "Versammlung", start: "2031-07-04T19:00:00+02:00", end: "2031-07-04T22:00:00+02:00" };
const plan = (admin, fields = {}) => admin.call(eventRoutes.create, { body: { ...meeting, ...fields } });
const reply = (person, { id }, body) => person.call(eventRoutes.reply, { params: { id }, body });
const block = (admin, { id }) => admin.call(memberRoutes.update, { params: { id }, body: { status: "blocked" } });
const fetchFeed = (url) => server.app.inject(new URL(url).pathname);
const entriesIn = (file) =>
  ICAL.Component.fromString(String(file))
    .getAllSubcomponents("vevent")
    .map((entry) => new ICAL.Event(entry));

describe("events", () => {
  test("members read them by start, and a repeated create stores one", async () => {
    const { admin, addMember } = await server.foundGroup();
    const id = randomUUID();
    await Promise.all([plan(admin, { id }), plan(admin, { id })]);
    await plan(admin, { title: "Kitzrettung", kind: "Drohnenflug", place: null, start: "2031-05-10T04:00:00+02:00" });
    const { items } = await (await addMember()).call(eventRoutes.list);
    expect(items).toMatchObject([
      { title: "Kitzrettung", kind: "Drohnenflug", place: "", start: "2031-05-10T02:00:00.000Z" },
      { id, allDay: false, myReply: null },
    ]);
  });

  test("a change keeps the other fields, and no change may put the end before the start", async () => {
    const { admin } = await server.foundGroup();
    const event = await plan(admin, { place: "Zur Eiche", kind: "generalMeeting" });
    const params = { id: event.id };
    const refused = await admin.attempt(eventRoutes.update, { params, body: { start: meeting.end } });
    expect(refused.json().fields).toEqual({ end: "endBeforeStart" });
    expect(await admin.call(eventRoutes.update, { params, body: { title: "JHV" } })).toEqual({
      ...event,
      title: "JHV",
    });
    const backwards = await admin.attempt(eventRoutes.create, { body: { ...meeting, end: "2031-07-04T16:00:00Z" } });
    expect(backwards.json().fields).toEqual({ end: "endBeforeStart" });
  });

  test("an all-day event covers the group's whole day, which is 25 hours when the clocks go back", async () => {
    const { admin } = await server.foundGroup();
    const noon = "2031-10-26T12:00:00+01:00";
    expect(await plan(admin, { allDay: true, start: noon, end: noon })).toMatchObject({
      start: "2031-10-25T22:00:00.000Z",
      end: "2031-10-26T23:00:00.000Z",
    });
  });

  test("a deleted event stays deleted when its create arrives again", async () => {
    const { admin } = await server.foundGroup();
    const event = await reply(admin, await plan(admin), { answer: "yes" });
    await admin.call(eventRoutes.remove, { params: { id: event.id } });
    const again = admin.attempt(eventRoutes.create, { body: { ...meeting, id: event.id } });
    expect(await outcome(again)).toBe("404 deletedSince");
    expect((await admin.call(eventRoutes.list)).items).toEqual([]);
  });
});

describe("replies", () => {
  test("everyone sees the counts and their own answer; a new answer replaces the old one", async () => {
    const { admin, addMember } = await server.foundGroup();
    const [anna, bernd, event] = [await addMember(), await addMember(), await plan(admin)];
    await reply(admin, event, { answer: "yes", guests: 2 });
    await reply(anna, event, { answer: "maybe", guests: 4 });
    await reply(bernd, event, { answer: "yes", guests: 1 });
    const { replies, myReply } = await reply(bernd, event, { answer: "no", guests: 1 });
    expect(replies).toEqual({ yes: 1, maybe: 1, no: 1, guests: 2 });
    expect(myReply).toEqual({ answer: "no", guests: 0 });
    const { items } = await anna.call(eventRoutes.list);
    expect(items).toMatchObject([{ replies, myReply: { answer: "maybe", guests: 4 } }]);
  });

  test("replies that race are all counted, and a deleted account leaves the count", async () => {
    const { admin, addMember } = await server.foundGroup();
    const event = await plan(admin);
    const members = await Promise.all(Array.from({ length: 8 }, () => addMember()));
    const counts = async () => (await admin.call(eventRoutes.get, { params: { id: event.id } })).replies;
    await Promise.all(members.map((member) => reply(member, event, { answer: "yes", guests: 2 })));
    expect(await counts()).toMatchObject({ yes: 8, guests: 16 });
    await members[0].call(accountRoutes.remove);
    expect(await counts()).toMatchObject({ yes: 7, guests: 14 });
  });

  test("admins see who answered and who has not, without pending and blocked members", async () => {
    const { admin, addMember } = await server.foundGroup({ displayName: "Heinrich" });
    const [anna, bernd] = [await addMember({ displayName: "Anna" }), await addMember({ displayName: "Bernd" })];
    await addMember({}, { status: "pending" });
    const event = await plan(admin);
    await reply(anna, event, { answer: "yes", guests: 1 });
    await reply(bernd, event, { answer: "yes", guests: 3 });
    await block(admin, bernd);
    const params = { id: event.id };
    expect((await admin.call(eventRoutes.replies, { params })).items).toEqual([
      { userId: anna.id, displayName: "Anna", answer: "yes", guests: 1 },
      { userId: admin.id, displayName: "Heinrich", answer: null, guests: 0 },
    ]);
    expect((await anna.call(eventRoutes.get, { params })).replies).toEqual({ yes: 1, maybe: 0, no: 0, guests: 1 });
  });
});

describe("calendar files, as ical.js reads them", () => {
  test("the feed gives each event its hour or its days, in summer and in winter", async () => {
    const { admin } = await server.foundGroup();
    await plan((await server.foundGroup()).admin);
    await plan(admin);
    await plan(admin, { allDay: true, start: "2031-10-25T00:00:00+02:00", end: "2031-10-27T00:00:00+01:00" });
    await plan(admin, { start: "2031-12-06T19:30:00+01:00", end: "2031-12-07T02:00:00+01:00" });
    const response = await fetchFeed((await admin.call(eventRoutes.subscribe)).url);
    expect(response.headers["content-type"]).toBe("text/calendar; charset=utf-8");
    expect(entriesIn(response.body).map(({ startDate, endDate }) => `${startDate} ${endDate}`)).toEqual([
      "2031-07-04T17:00:00Z 2031-07-04T20:00:00Z",
      "2031-10-25 2031-10-27",
      "2031-12-06T18:30:00Z 2031-12-07T01:00:00Z",
    ]);
  });

  test("text comes back as typed, and none of it becomes an entry", async () => {
    const breakout = "\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:falsch";
    const { admin } = await server.foundGroup({ name: `Hegering${breakout}` });
    const texts = {
      title: `Drückjagd; Göhrde, "Süd" \\ Nord 🐗`,
      place: `Forsthaus, Am Rüd 3${breakout}`,
      description: `${"Schüsseltreiben 🦌 ".repeat(40)}${breakout}`,
    };
    await plan(admin, texts);
    const { body } = await fetchFeed((await admin.call(eventRoutes.subscribe)).url);
    expect(entriesIn(body).map((entry) => [entry.summary, entry.location, entry.description])).toEqual([
      Object.values(texts),
    ]);
  });

  test("a moved event keeps its identity and counts as newer, and a deleted one leaves the feed", async () => {
    const { admin } = await server.foundGroup();
    const params = { id: (await plan(admin)).id };
    const { url } = await admin.call(eventRoutes.subscribe);
    const [saved] = entriesIn(await admin.call(eventRoutes.file, { params }));
    await admin.call(eventRoutes.update, { params, body: { start: "2031-07-04T20:00:00+02:00" } });
    const [moved] = entriesIn((await fetchFeed(url)).body);
    expect([saved.uid, saved.sequence, `${saved.startDate}`]).toEqual([params.id, 0, "2031-07-04T17:00:00Z"]);
    expect([moved.uid, moved.sequence, `${moved.startDate}`]).toEqual([params.id, 1, "2031-07-04T18:00:00Z"]);
    await admin.call(eventRoutes.remove, { params });
    expect(entriesIn((await fetchFeed(url)).body)).toEqual([]);
  });

  test.each([
    ["is replaced", (member) => member.call(eventRoutes.subscribe)],
    ["is given up", (member) => member.call(eventRoutes.unsubscribe)],
    ["belongs to a blocked member", (member, admin) => block(admin, member)],
    ["belongs to a deleted account", (member) => member.call(accountRoutes.remove)],
  ])("an address stops working when it %s", async (_, end) => {
    const { admin, addMember } = await server.foundGroup();
    const member = await addMember();
    expect(await member.call(eventRoutes.subscription)).toEqual({ url: null });
    const { url } = await member.call(eventRoutes.subscribe);
    expect(await member.call(eventRoutes.subscription)).toEqual({ url });
    expect(await outcome(fetchFeed(url))).toBe("200");
    await end(member, admin);
    expect(await outcome(fetchFeed(url))).toBe("404 notFound");
  });
});
