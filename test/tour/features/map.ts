import type { Page } from "@playwright/test";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Stop } from "../stop";

function about(name: string, path: string): Stop["path"] {
  return async ({ admin }) => {
    const lists = [await admin.call(facilityRoutes.list), await admin.call(territoryRoutes.list)];
    return path.replace(
      ":id",
      lists.flatMap<{ id: string; name: string }>(({ items }) => items).find((item) => item.name.startsWith(name))
        ?.id ?? "",
    );
  };
}

const press = (name: RegExp) => (page: Page) => page.getByRole("button", { name }).click();

export default [
  { name: "map", as: "admin", path: "/map" },
  { name: "map-empty", as: "founder", path: "/map" },
  { name: "map-pin", as: "member", path: about("Moorkanzel", "/map?focus=:id") },
  { name: "map-filter", as: "member", path: "/map", act: press(/^Filter/) },
  { name: "map-admin-menu", as: "admin", path: "/map", act: press(/^(Karte bearbeiten|Edit the map)/) },
  { name: "map-coordinates", as: "member", path: "/map", act: press(/Koordinaten|coordinates/) },
  { name: "map-territories", as: "admin", path: "/map/territories" },
  { name: "map-territory-new", as: "founder", path: "/map/territories/edit" },
  { name: "map-territory-edit", as: "admin", path: about("Eichengrund", "/map/territories/edit?id=:id") },
  { name: "map-facilities", as: "admin", path: "/map/facilities" },
  { name: "map-facility", as: "member", path: about("Moorkanzel", "/map/facilities/:id") },
  { name: "map-facility-defective", as: "admin", path: about("Torfstich", "/map/facilities/:id") },
  { name: "map-facility-edit", as: "admin", path: about("Moorkanzel", "/map/facilities/edit?id=:id") },
  { name: "map-facility-place", as: "admin", path: "/map/facilities/edit", act: press(/Auf der Karte|On the map/) },
  { name: "map-facility-defect", as: "member", path: about("Kanzel an der", "/map/facilities/:id/defect") },
  { name: "map-facility-close", as: "admin", path: about("Kanzel an der", "/map/facilities/:id/close") },
  { name: "map-facility-check", as: "admin", path: about("Sandkuhle", "/map/facilities/:id/check") },
  { name: "map-condition", as: "admin", path: "/map/facilities/condition" },
] satisfies Stop[];
