import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { Demo } from "@waidkreis/dev/demo/demo";
import type { Stop } from "../stop";

async function drivenHunt({ admin }: Demo): Promise<string | undefined> {
  return (await admin.call(eventRoutes.list)).items.find(({ kind }) => kind === "drivenHunt")?.id;
}

export default [
  { name: "calendar-list", as: "member", path: "/calendar" },
  {
    name: "calendar-month",
    as: "admin",
    path: "/calendar",
    act: (page) => page.getByRole("radio", { name: /^(Monat|Month)$/ }).click(),
  },
  {
    name: "calendar-past",
    as: "member",
    path: "/calendar",
    act: (page) => page.getByRole("button", { name: /^(Frühere|Past)$/ }).click(),
  },
  { name: "calendar-empty", as: "founder", path: "/calendar" },
  { name: "calendar-event", as: "member", path: async (demo) => `/calendar/events/${await drivenHunt(demo)}` },
  { name: "calendar-event-admin", as: "admin", path: async (demo) => `/calendar/events/${await drivenHunt(demo)}` },
  { name: "calendar-replies", as: "admin", path: async (demo) => `/calendar/events/${await drivenHunt(demo)}/replies` },
  { name: "calendar-form", as: "admin", path: async (demo) => `/calendar/events/edit?id=${await drivenHunt(demo)}` },
  { name: "calendar-subscribe", as: "member", path: "/calendar/events/subscription" },
  { name: "calendar-subscribed", as: "admin", path: "/calendar/events/subscription" },
  { name: "contacts-list", as: "admin", path: "/more/contacts" },
  { name: "contacts-empty", as: "founder", path: "/more/contacts" },
  {
    name: "contacts-form",
    as: "admin",
    path: async ({ admin }) => `/more/contacts/edit?id=${(await admin.call(contactRoutes.list)).items[0]?.id}`,
  },
] satisfies Stop[];
