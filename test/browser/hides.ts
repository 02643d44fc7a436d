import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { dayOf, shiftDay } from "@waidkreis/contracts/rules/time";
import { field } from "./fixtures";

export const ZONE = "Europe/Berlin";
export const inDays = (days) => shiftDay(dayOf(Date.now(), ZONE), days);

/** Two members and three hides. The Moorleiter stands 223 m north of the Eichenkanzel. */
export async function groupWithHides(server) {
  const { admin, addMember } = await server.foundGroup();
  const hide = (name, lat, lng) => admin.call(facilityRoutes.create, { body: { type: "hide", name, lat, lng } });
  await hide("Feldkanzel", 52.9, 10.306);
  return {
    admin,
    gisela: await addMember({ displayName: "Gisela Müller" }),
    karl: await addMember({ displayName: "Karl Vogt" }),
    addMember,
    oak: await hide("Eichenkanzel", 52.9, 10.3),
    moor: await hide("Moorleiter", 52.902, 10.3),
  };
}

export async function fillSlot(page, day, from, until) {
  await field(page, "Datum").fill(day);
  await field(page, "Beginn").fill(from);
  await field(page, "Ende").fill(until);
}
