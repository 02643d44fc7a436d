import { newTerritory, territory, territoryChanges } from "../schemas/territories";
import { collection, type Refusals } from "./route";

export const territoryRoutes = {
  ...collection({
    path: "/territories",
    read: "member",
    write: "admin",
    record: territory,
    create: newTerritory,
    update: territoryChanges,
    outdates: ["feed", "advert-reviews", "harvest", "checklist"],
  }),
};

export const territoryRefusals = {} as const satisfies Refusals;
