import type { Page } from "@playwright/test";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import type { Demo } from "@waidkreis/dev/demo/demo";
import type { Stop } from "../stop";

async function reservePath({ member }: Demo, stand: string): Promise<string> {
  const { items } = await member.call(reservationRoutes.ofGroup);
  return `/map/reservations/new/${items.find(({ facilityName }) => facilityName === stand)?.facilityId}`;
}

async function huntPath({ member }: Demo): Promise<string> {
  const { items } = await member.call(reservationRoutes.mine);
  return `/calendar/hunts/${items.find(({ eventId }) => eventId)?.eventId}`;
}

const editing = { as: "admin", path: async (demo: Demo) => `${await huntPath(demo)}/edit` } as const;
const tap = (page: Page, name: RegExp): Promise<void> => page.getByRole("button", { name }).click();

export default [
  { name: "reservations-reserve", as: "member", path: (demo) => reservePath(demo, "Moorkanzel") },
  {
    name: "reservations-neighbour",
    as: "admin",
    path: async (demo) => `${await reservePath(demo, "Leiter am Holzplatz")}?day=${demo.day(1)}&sit=evening`,
  },
  { name: "reservations-defective", as: "member", path: (demo) => reservePath(demo, "Fuhrenkanzel") },
  { name: "reservations-mine", as: "member", path: "/more/reservations" },
  { name: "reservations-mine-empty", as: "founder", path: "/more/reservations" },
  { name: "reservations-out", as: "member", path: "/map/reservations/today" },
  { name: "reservations-out-empty", as: "founder", path: "/map/reservations/today" },
  {
    name: "reservations-timeline",
    as: "member",
    path: "/map/reservations/timeline",
    act: (page) => tap(page, /^(Nächster Tag|Next day)/),
  },
  { name: "reservations-timeline-empty", as: "founder", path: "/map/reservations/timeline" },
  { name: "hunts-plan", as: "member", path: huntPath },
  {
    name: "hunts-plan-map",
    as: "member",
    path: huntPath,
    act: (page) => tap(page, /^(Karte groß zeigen|Enlarge the map)/),
  },
  { name: "hunts-plan-unseated", as: "admin", path: huntPath },
  { name: "hunts-edit", ...editing },
  { name: "hunts-edit-stand", ...editing, act: (page) => tap(page, /^Drückjagdbock 4/) },
  {
    name: "hunts-edit-guest",
    ...editing,
    async act(page) {
      await tap(page, /^Drückjagdbock 4/);
      await page
        .getByRole("dialog")
        .getByText(/^(Weiterer Gast|Another guest)/)
        .click();
    },
  },
  {
    name: "hunts-edit-list",
    ...editing,
    // A desk shows the list beside the map, and has no such switch.
    act: async (page) => (await page.getByRole("radio").all()).at(-1)?.click(),
  },
] satisfies Stop[];
