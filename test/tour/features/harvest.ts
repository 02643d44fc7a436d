import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import type { Person } from "@waidkreis/dev/server/people";
import { settled, type Stop } from "../stop";

async function newestReportOf(person: Person, status: "booked" | "waiting"): Promise<string> {
  const { items } = await person.call(harvestRoutes.list, { query: { status } });
  return `/more/harvest/reports/${items[0]?.id}`;
}

function tap(role: "button" | "radio", name: RegExp): Stop["act"] {
  return (page) =>
    page
      .getByRole(role, { name })
      .click()
      .then(() => settled(page));
}

export default [
  { name: "harvest-form", as: "member", path: "/news/harvest/new", act: tap("radio", /^(Jährling|Yearling buck)/) },
  { name: "harvest-form-red", as: "member", path: "/news/harvest/new?species=roeDeer&ageClass=buck" },
  {
    name: "harvest-form-boar",
    as: "member",
    path: "/news/harvest/new?species=wildBoar",
    act: tap("radio", /Fallwild|Found dead/),
  },
  {
    name: "harvest-form-species",
    as: "member",
    path: "/news/harvest/new",
    act: tap("button", /^(Andere Wildart|Other species)/),
  },
  { name: "harvest-free", as: "member", path: "/more/harvest/free" },
  { name: "harvest-mine", as: "member", path: "/more/harvest/mine" },
  { name: "harvest-report", as: "member", path: ({ member }) => newestReportOf(member, "booked") },
  {
    name: "harvest-report-correct",
    as: "member",
    path: async ({ member }) => `${await newestReportOf(member, "booked")}/edit`,
  },
  { name: "harvest-report-waiting", as: "admin", path: ({ admin }) => newestReportOf(admin, "waiting") },
  { name: "harvest-overview", as: "admin", path: "/more/harvest/overview" },
  {
    name: "harvest-overview-analysis",
    as: "admin",
    path: "/more/harvest/overview",
    async act(page) {
      // A desk shows both parts at once.
      for (const choice of await page.getByRole("radio", { name: /Auswertung|Analysis/ }).all()) await choice.click();
      await settled(page);
    },
  },
  { name: "harvest-export", as: "admin", path: "/more/harvest/overview", act: tap("button", /^Export/) },
  { name: "harvest-list", as: "admin", path: "/more/harvest/reports" },
  { name: "harvest-empty-overview", as: "founder", path: "/more/harvest/overview" },
  { name: "harvest-empty-free", as: "founder", path: "/more/harvest/free" },
  { name: "harvest-empty-mine", as: "founder", path: "/more/harvest/mine" },
] satisfies Stop[];
