import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import type { Stop } from "../stop";

export default [
  { name: "adverts-portal", as: "advertiser", path: "/" },
  {
    name: "adverts-detail",
    as: "advertiser",
    path: async ({ advertiser }) => `/adverts/${(await advertiser.call(advertRoutes.list)).items[0]?.id}`,
  },
  { name: "adverts-form", as: "advertiser", path: "/adverts/edit" },
  {
    name: "adverts-edit",
    as: "advertiser",
    path: async ({ advertiser }) => `/adverts/edit?id=${(await advertiser.call(advertRoutes.list)).items[0]?.id}`,
  },
  { name: "adverts-reviews", as: "admin", path: "/more/advert-reviews" },
  { name: "adverts-reviews-empty", as: "founder", path: "/more/advert-reviews" },
] satisfies Stop[];
