import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { describe, expect, test } from "vitest";
import {
  boardTeam,
  idsOn,
  IN_TERRITORY,
  noticesAbout,
  OPPORTUNITY,
  SALE,
  sighting,
  VENISON,
  write,
} from "./support/board-team";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const advertiser = await server.addAdvertiser();
const advert = await advertiser.call(advertRoutes.create, {
  body: { title: "Wildkühlung", ...IN_TERRITORY, startDate: "2020-01-01", endDate: "2099-01-01" },
});
const on = ({ id }, body) => ({ params: { id }, body });
await advertiser.call(advertRoutes.submit, on(advert));
const complain = (person, body) => outcome(person.attempt(moderationRoutes.complain, { body }));
const review = (admin, approved) =>
  admin.call(advertRoutes.review, { params: { advertId: advert.id }, body: { approved } });
const waitingFor = (admin) => admin.call(moderationRoutes.waiting);

describe("hiding", () => {
  test("a hidden post leaves one member's lists and map, until they bring it back", async () => {
    const { admin, author, reader } = await boardTeam(server);
    const post = await write(author, sighting());
    await reader.call(moderationRoutes.hidePost, on(post));
    await reader.call(moderationRoutes.hidePost, on(post));
    expect([await idsOn(reader), await idsOn(reader, boardRoutes.sightings)]).toEqual([[], []]);
    expect(await idsOn(admin)).toEqual([post.id]);
    expect(await reader.call(moderationRoutes.hidden)).toMatchObject({ authors: [], posts: [{ id: post.id }] });
    await reader.call(moderationRoutes.showPost, on(post));
    expect(await idsOn(reader)).toEqual([post.id]);
  });

  test("the hidden list omits a post that has gone back to pending", async () => {
    const { admin, author, reader } = await boardTeam(server);
    const post = await write(author, OPPORTUNITY);
    const [entry] = (await admin.call(boardRoutes.register)).items;
    await admin.call(boardRoutes.decideEntry, on(entry, { approved: true }));
    await reader.call(moderationRoutes.hidePost, on(post));
    await admin.call(boardRoutes.decideEntry, on(entry, { approved: false }));
    expect((await reader.call(moderationRoutes.hidden)).posts).toEqual([]);
  });

  test("hiding an author hides their named posts and pushes, and leaves their anonymous ones", async () => {
    const { author, reader } = await boardTeam(server);
    const anonymous = await write(author, { kind: "experience", body: "Vorbeigeschossen.", anonymous: true });
    await write(author, { kind: "experience", body: "Mein erster Bock." });
    await reader.call(moderationRoutes.hideAuthor, on(author));
    expect(await noticesAbout(server, reader, await write(author, VENISON))).toEqual([]);
    expect(await idsOn(reader)).toEqual([anonymous.id]);
    expect(await reader.call(moderationRoutes.hidden)).toEqual({
      authors: [{ id: author.id, name: "Wendelin Quast" }],
      posts: [],
    });
    await reader.call(moderationRoutes.showAuthor, on(author));
    expect(await idsOn(reader)).toHaveLength(3);
  });
});

describe("what waits for the admins", () => {
  test("join requests, register entries, adverts and reports are counted until each is decided", async () => {
    const { admin, author, reader, addMember } = await boardTeam(server);
    const applicant = await addMember({}, { status: "pending" });
    await write(author, OPPORTUNITY);
    const post = await write(author, SALE);
    await complain(reader, { postId: post.id, reason: "firearms" });
    const waiting = await waitingFor(admin);
    expect(waiting).toMatchObject({
      count: 4,
      joinRequests: [{ id: applicant.id }],
      registerEntries: [{ userName: "Wendelin Quast", pendingPosts: 1 }],
      adverts: [{ id: advert.id }],
      reportedPosts: [{ post: { id: post.id }, complaints: [{ reason: "firearms", reporterName: "Gisela Müller" }] }],
    });

    await admin.call(memberRoutes.decline, on(applicant));
    await admin.call(boardRoutes.decideEntry, on(waiting.registerEntries[0], { approved: false }));
    await review(admin, true);
    await admin.call(boardRoutes.remove, on(post));
    expect((await waitingFor(admin)).count).toBe(0);
  });

  test("each member has one say about a post, and dismissing the reports leaves it up", async () => {
    const { admin, author, reader } = await boardTeam(server);
    const post = await write(author, SALE);
    await complain(reader, { postId: post.id, reason: "spam" });
    await complain(reader, { postId: post.id, reason: "firearms" });
    await complain(admin, { postId: post.id, reason: "other" });
    const [{ complaints }] = (await waitingFor(admin)).reportedPosts;
    expect(complaints.map(({ reason }) => reason).sort()).toEqual(["firearms", "other"]);
    await admin.call(moderationRoutes.dismissComplaints, on(post));
    expect((await waitingFor(admin)).reportedPosts).toEqual([]);
    expect(await idsOn(reader)).toEqual([post.id]);
  });

  test("only an advert in one's feed can be reported, and rejecting it settles the report for good", async () => {
    const { admin, reader } = await boardTeam(server);
    const complaint = { advertId: advert.id, reason: "firearms" };
    expect(await complain(reader, complaint)).toBe("404 notFound");
    await review(admin, true);
    expect(await complain(reader, complaint)).toBe("200");
    expect(await waitingFor(admin)).toMatchObject({ count: 1, reportedAdverts: [{ advert: { id: advert.id } }] });
    await review(admin, false);
    await review(admin, true);
    expect((await waitingFor(admin)).count).toBe(0);
  });

  test("a report names exactly one thing", async () => {
    const { author, reader } = await boardTeam(server);
    const postId = (await write(author, SALE)).id;
    expect(await complain(reader, { reason: "spam" })).toBe("400 invalid");
    expect(await complain(reader, { reason: "spam", postId, advertId: advert.id })).toBe("400 invalid");
  });
});
