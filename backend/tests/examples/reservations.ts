import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";

export default async function reservations({ admin, member }) {
  const morningOf = (day) => ({ start: `2090-11-${day}T08:00:00+01:00`, end: `2090-11-${day}T12:00:00+01:00` });
  const hide = { type: "hide", name: "Eichenkanzel", lat: 52.9, lng: 10.3 };
  const { id: facilityId } = await admin.call(facilityRoutes.create, { body: hide });
  const held = await admin.call(reservationRoutes.create, { body: { facilityId, ...morningOf(10) } });
  const hunt = await admin.call(eventRoutes.create, { body: { title: "Drückjagd", ...morningOf(12) } });
  const params = { id: hunt.id };
  const plan = {
    params,
    body: { items: [{ facilityId, userId: member.id, guestName: "Uwe Rabe" }], ...morningOf(12) },
  };
  await admin.call(huntRoutes.savePlan, plan);
  return [
    [reservationRoutes.ofGroup, { query: { day: "2090-11-10" } }],
    [reservationRoutes.create, { body: { facilityId, ...morningOf(11) } }],
    [reservationRoutes.cancel, { params: { id: held.id } }],
    [huntRoutes.plan, { params }],
    [huntRoutes.savePlan, plan],
    [huntRoutes.printPlan, { params }],
  ];
}
