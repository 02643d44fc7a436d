import { dayOf, instantAt, shiftDay } from "@waidkreis/contracts/rules/time";
import type { Stage } from "../server/stage";
import { seedAdverts } from "./adverts";
import { seedBoard } from "./board";
import { CAST } from "./cast";
import { seedContacts } from "./contacts";
import type { Demo } from "./demo";
import { seedDocuments } from "./documents";
import { seedEvents } from "./events";
import { seedHarvest } from "./harvest";
import { seedMap } from "./map";
import { seedNews } from "./news";
import { seedReservations } from "./reservations";

const PARTS: ((demo: Demo) => Promise<void>)[] = [
  seedMap,
  seedContacts,
  seedEvents,
  seedReservations,
  seedHarvest,
  seedDocuments,
  seedNews,
  seedAdverts,
  seedBoard,
];

export async function seedDemo(server: Stage): Promise<Demo> {
  const team = await server.foundGroup({ ...CAST.admin, name: "Hegering Eichengrund" });
  const member = await team.addMember(CAST.member);
  const secondMember = await team.addMember(CAST.secondMember);
  const others = await Promise.all(CAST.others.map((other) => team.addMember(other)));
  const { timeZone } = team.group;
  const day = (offset: number): string => shiftDay(dayOf(Date.now(), timeZone), offset);

  const demo: Demo = {
    ...team,
    server,
    member,
    secondMember,
    members: [member, secondMember, ...others],
    pending: await team.addMember(CAST.pending, { status: "pending" }),
    advertiser: await server.addAdvertiser(CAST.advertiser),
    day,
    at: (offset, clock) => instantAt(day(offset), clock, timeZone),
    asOf(instant, action) {
      server.setClock(instant);
      return action().finally(() => server.setClock());
    },
  };
  for (const seed of PARTS) await seed(demo);
  return demo;
}
