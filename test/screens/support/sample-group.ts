import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";

/** 07:00 in the group's time zone. */
export const NOW = "2027-10-14T07:00:00+02:00";
export const IN_TERRITORY = { lat: 52.95, lng: 10.2 };
export const YEARLING_SHOT = { species: "roeDeer", ageClass: "yearling", category: "shot", at: NOW };

const POLYGON = [
  { lat: 52.94, lng: 10.18 },
  { lat: 52.94, lng: 10.22 },
  { lat: 52.96, lng: 10.22 },
  { lat: 52.96, lng: 10.18 },
];

/** Requests a sign-in mail for `email` and returns the token of its link. */
export function requestLinkToken(api, email) {
  api.callRoute(undefined, accountRoutes.requestLink, { body: { email } });
  return api.database.signInMails.list().at(-1).id;
}

export function createSession(api, email) {
  return api.callRoute(undefined, accountRoutes.verify, { body: { token: requestLinkToken(api, email) } });
}

function seedUsers(api) {
  const createUser = (name) => api.database.users.get(createSession(api, `${name}@example.org`).user.id);
  const [admin, member, applicant, newcomer, advertiser] = ["hubert", "gisela", "jonas", "nora", "optik"].map(
    createUser,
  );
  const { inviteCode } = api.callRoute(admin, groupRoutes.create, {
    body: { displayName: "Hubert Brandt", name: "Hegering Eichengrund", type: "association" },
  });
  api.callRoute(member, groupRoutes.join, { body: { displayName: "Gisela Voß", inviteCode } });
  api.callRoute(admin, memberRoutes.approve, { body: { ids: [member.id] } });
  api.callRoute(applicant, groupRoutes.join, { body: { displayName: "Jonas Lüders", inviteCode } });
  api.callRoute(advertiser, accountRoutes.becomeAdvertiser, { body: { displayName: "Optik Heide" } });
  return { admin, member, applicant, newcomer, advertiser };
}

/** Fills `api` through its routes, and returns the users and the ids of the records. */
export function seedSampleGroup(api) {
  const users = seedUsers(api);
  const { admin, member, advertiser } = users;
  const createRecord = (user, route, body) => api.callRoute(user, route, { body }).id;
  const uploadFile = (contentType, content) =>
    api.callRoute(admin, mediaRoutes.upload, { file: { contentType, bytes: Buffer.from(content) } }).key;
  const ids = {
    photo: uploadFile("image/jpeg", "JFIF"),
    pdf: uploadFile("application/pdf", "%PDF-1.7"),
    video: uploadFile("video/mp4", "ftyp"),
  };

  ids.territory = createRecord(admin, territoryRoutes.create, { name: "Eichengrund Nord", polygon: POLYGON });
  ids.stand = createRecord(admin, facilityRoutes.create, {
    ...IN_TERRITORY,
    type: "hide",
    name: "Moorkanzel",
    description: "Nur bei Westwind.",
    photoKeys: [ids.photo],
  });
  const facilityId = ids.stand;
  createRecord(member, facilityRoutes.reportDefect, { facilityId, description: "Dritte Sprosse lose" });
  createRecord(admin, facilityRoutes.recordCheck, { facilityId, checkedOn: "2027-04-03" });
  createRecord(admin, reservationRoutes.create, { facilityId, start: NOW, end: "2027-10-14T09:00:00+02:00" });

  ids.event = createRecord(admin, eventRoutes.create, {
    title: "Herbstdrückjagd",
    kind: "drivenHunt",
    place: "Am Forsthaus",
    start: "2027-10-23T08:00:00+02:00",
    end: "2027-10-23T14:00:00+02:00",
  });
  const params = { id: ids.event };
  api.callRoute(member, eventRoutes.reply, { params, body: { answer: "yes", guests: 1 } });
  api.callRoute(admin, huntRoutes.savePlan, { params, body: { items: [{ facilityId, userId: member.id }] } });
  api.callRoute(member, eventRoutes.subscribe);

  api.callRoute(admin, harvestRoutes.setTarget, { body: { ...YEARLING_SHOT, season: "2027/28", target: 10 } });
  ids.report = createRecord(member, harvestRoutes.create, {
    ...YEARLING_SHOT,
    ...IN_TERRITORY,
    territoryId: ids.territory,
    count: 7,
  });
  api.callRoute(member, harvestRoutes.update, { params: { id: ids.report }, body: { tagNumber: "UE-0815" } });

  ids.news = createRecord(admin, newsRoutes.create, {
    title: "Wolf im Revier",
    body: "Hinweise unter https://example.org/wolf",
    attachments: [{ key: ids.photo }, { key: ids.video }, { key: ids.pdf, name: "Merkblatt.pdf" }],
  });
  ids.document = createRecord(admin, documentRoutes.create, {
    title: "Jagdzeiten",
    folder: "Formulare",
    fileKey: ids.pdf,
  });
  ids.contact = createRecord(admin, contactRoutes.create, {
    role: "dogHandler",
    name: "Karl Schweiß",
    phone: "0171 1234567",
  });

  const createPost = (user, body) => createRecord(user, boardRoutes.create, body);
  ids.sighting = createPost(member, { kind: "sighting", species: "wolf", count: 3, sightedAt: NOW, ...IN_TERRITORY });
  ids.experience = createPost(admin, { kind: "experience", title: "Nebelmorgen", anonymous: true });
  ids.sale = createPost(member, { kind: "sale", title: "Teckelwelpen", price: 900, mediaKeys: [ids.photo] });
  ids.wanted = createPost(admin, { kind: "wanted", title: "Suche Wildwanne" });
  ids.venison = createPost(admin, { kind: "venison", cut: "Keule", weightKg: 2.5 });
  ids.opportunity = createPost(member, { kind: "opportunity", title: "Begehungsschein", offerOrRequest: "offer" });
  ids.reel = createPost(admin, { kind: "reel", title: "Rotte an der Suhle", videoId: ids.video });
  createRecord(admin, moderationRoutes.complain, { postId: ids.sale, reason: "spam" });
  api.callRoute(member, moderationRoutes.hidePost, {
    params: { id: createPost(admin, { kind: "sale", title: "Alter Anhänger" }) },
  });

  ids.advert = createRecord(advertiser, advertRoutes.create, {
    ...IN_TERRITORY,
    title: "Ferngläser im Angebot",
    imageKey: ids.photo,
    startDate: "2027-10-01",
    endDate: "2027-10-31",
    submitted: true,
  });
  api.callRoute(admin, advertRoutes.review, { params: { advertId: ids.advert }, body: { approved: true } });

  api.setHandler(operationRoutes.legal, () => ({
    blocks: [{ heading: false, text: "Verantwortlich: Hubert Brandt" }],
  }));
  return { users, ids };
}
