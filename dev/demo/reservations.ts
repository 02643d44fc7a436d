import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { sitsOn, type Sit } from "@waidkreis/contracts/rules/sits";
import { spanOf } from "@waidkreis/contracts/rules/slots";
import { HOUR_MS, type Span } from "@waidkreis/contracts/rules/time";
import type { Demo } from "./demo";
import { onHeath } from "./heath";

/** The stand, the member's place in `members`, and either hours from now or a sit so many days from today. */
const RESERVATIONS: [
  stand: string,
  member: number,
  ...([from: number, until: number] | [days: number, sit: Sit["name"]]),
][] = [
  ["Leiter am Holzplatz", 1, -1, 2],
  ["Erlenbruch", 3, -2, 2],
  ["Wacholderkanzel", 0, -1, 3],
  ["Kanzel an der Försterwiese hinter dem Forellenteich", 4, 1, 4],
  ["Birkendamm", 5, 2, 6],
  ["Moorkanzel", 2, 0, "morning"],
  ["Moorkanzel", 6, -1, "evening"],
  ["Moorkanzel", 0, 1, "evening"],
  ["Dorfblick", 7, 0, "evening"],
  ["Bachwiese", 8, 0, "morning"],
  ["Bachwiese", 9, 1, "night"],
  ["Heidekanzel", 0, 3, "morning"],
  ["Mühlenteich", 1, 2, "evening"],
];

const DRIVEN_HUNT: [stand: string, member: number, guestName?: string][] = [
  ["Drückjagdbock 1", 1],
  ["Drückjagdbock 2", 0],
  ["Drückjagdbock 3", 1, "Uwe Rabe"],
  ["Drückjagdbock 4", 2],
  ["Fuhrenkanzel", 4],
  ["Brandschneise", 3],
  ["Heidekanzel", 5],
  ["Wildackerkanzel", 8],
];

function known<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Error(`The demo group lacks ${what}.`);
  return value;
}

export async function seedReservations({ admin, members, group, day, at, asOf }: Demo): Promise<void> {
  const { items: facilities } = await admin.call(facilityRoutes.list);
  const standId = (name: string): string =>
    known(
      facilities.find((facility) => facility.name === name),
      name,
    ).id;
  const now = at(-3, "12:00");
  const thisHour = Math.floor(Date.now() / HOUR_MS);

  function slotFor(offset: number, extent: number | Sit["name"]): Span {
    if (typeof extent === "number")
      return spanOf({ start: (thisHour + offset) * HOUR_MS, end: (thisHour + extent) * HOUR_MS });
    const sits = sitsOn(day(offset), { place: onHeath(0, 0), timeZone: group.timeZone, now });
    return spanOf(
      known(
        sits.find(({ name }) => name === extent),
        extent,
      ),
    );
  }

  await asOf(now, async () => {
    for (const [stand, member, offset, extent] of RESERVATIONS) {
      const body = { facilityId: standId(stand), ...slotFor(offset, extent) };
      await known(members[member], "a member").call(reservationRoutes.create, { body });
    }
  });

  const { items: events } = await admin.call(eventRoutes.list);
  const { id } = known(
    events.find(({ kind }) => kind === "drivenHunt"),
    "a driven hunt",
  );
  const items = DRIVEN_HUNT.map(([stand, member, guestName]) => ({
    facilityId: standId(stand),
    userId: known(members[member], "a member").id,
    guestName,
  }));
  await admin.call(huntRoutes.savePlan, { params: { id }, body: { items } });
}
