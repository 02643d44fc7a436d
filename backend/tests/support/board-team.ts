import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { readdir } from "node:fs/promises";

export const SALE = { kind: "sale", title: "Fernglas 8×56" };
export const VENISON = { kind: "venison", species: "roeDeer", cut: "Rücken", weightKg: 1.8, push: true };
export const OPPORTUNITY = { kind: "opportunity", title: "Begehungsschein", offerOrRequest: "offer" };
export const IN_TERRITORY = { lat: 54.91, lng: 10.41 };

export const sighting = (fields = {}) => ({
  kind: "sighting",
  sightedAt: new Date().toISOString(),
  count: 3,
  ...IN_TERRITORY,
  ...fields,
});

/** A group with a territory and two members. The reader follows the venison topic. */
export async function boardTeam(server, author = { displayName: "Wendelin Quast" }) {
  const team = await server.foundGroup();
  const polygon = [
    { lat: 54.9, lng: 10.4 },
    { lat: 54.9, lng: 10.44 },
    { lat: 54.94, lng: 10.4 },
  ];
  await team.admin.call(territoryRoutes.create, { body: { name: "Eichengrund", polygon } });
  const reader = await team.addMember();
  await reader.call(noticeRoutes.setTopics, { body: { topics: ["venison"] } });
  return { ...team, reader, author: await team.addMember(author) };
}

export const write = (person, body) => person.call(boardRoutes.create, { body });
export const idsOn = async (person, route = boardRoutes.list, query = {}) =>
  (await person.call(route, { query })).items.map(({ id }) => id);

export async function noticesAbout(server, person, { id }) {
  await server.jobsDone();
  return (await person.call(noticeRoutes.list)).items.filter(({ targetId }) => targetId === id);
}

export async function isStored(server, key) {
  await server.jobsDone();
  return (await readdir(server.context.settings.MEDIA_DIR, { recursive: true })).some((name) => name.includes(key));
}
