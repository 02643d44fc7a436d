import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";

/** A time on a November day of 2030 in Berlin. */
export const at = (day, clock) => new Date(`2030-11-${day}T${clock}:00+01:00`).toISOString();
export const hours = (day, from, until) => ({ start: at(day, from), end: at(day, until) });

export async function groupWithStands(server) {
  const team = await server.foundGroup();
  const addStand = (name, fields = {}) =>
    team.admin.call(facilityRoutes.create, { body: { type: "hide", name, lat: 52.9, lng: 10.3, ...fields } });
  const [gisela, karl] = await Promise.all(
    ["Gisela Müller", "Karl Vogt"].map((displayName) => team.addMember({ displayName })),
  );
  return {
    ...team,
    addStand,
    gisela,
    karl,
    oak: await addStand("Eichenkanzel"),
    moor: await addStand("Moorleiter", { lat: 52.902 }),
  };
}

const asking = (stand, fields) => ({ body: { facilityId: stand.id, ...fields } });
export const reserve = (person, stand, fields) => person.call(reservationRoutes.create, asking(stand, fields));
export const tryReserving = (person, stand, fields) => person.attempt(reservationRoutes.create, asking(stand, fields));
export const heldBy = async (person) => (await person.call(reservationRoutes.mine)).items;

export async function standNotices(person) {
  const { items } = await person.call(noticeRoutes.list);
  const aboutStands = items.filter(({ kind }) => kind.startsWith("stand"));
  return aboutStands.map(({ kind, title, detail }) => `${kind} ${detail || title}`).sort();
}
