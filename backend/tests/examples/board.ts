import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";

export default async function board({ member, server }) {
  const sightedAt = server.context.now().toISOString();
  const sighting = { kind: "sighting", sightedAt, inTerritory: true, count: 3, lat: 52.9, lng: 10.4, body: "Am Mais" };
  const { id } = await member.call(boardRoutes.create, { body: sighting });
  const entry = await member.call(boardRoutes.joinRegister);
  const complaint = { postId: id, reason: "spam", note: "Zum dritten Mal" };
  await member.call(moderationRoutes.complain, { body: complaint });
  const params = { id };
  return [
    [boardRoutes.list, { query: { kind: "sighting" } }],
    [boardRoutes.get, { params }],
    [boardRoutes.create, { body: sighting }],
    [boardRoutes.update, { params, body: { count: 4 } }],
    [boardRoutes.remove, { params }],
    [boardRoutes.joinRegister, { body: {} }],
    [boardRoutes.decideEntry, { params: { id: entry.id }, body: { approved: true } }],
    [moderationRoutes.complain, { body: complaint }],
    [moderationRoutes.dismissComplaints, { params }],
    [moderationRoutes.hidePost, { params }],
    [moderationRoutes.showPost, { params }],
    [moderationRoutes.hideAuthor, { params: { id: member.id } }],
    [moderationRoutes.showAuthor, { params: { id: member.id } }],
  ];
}
