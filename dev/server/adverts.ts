import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Advert, AdvertChanges } from "@waidkreis/contracts/schemas/adverts";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import type { Caller } from "./caller";

// Places here lie on one line, and are given in kilometres north of a spot in the heath.
function north(kilometres: number): Point {
  return { lat: 52.95 + kilometres / 111.3, lng: 10.2 };
}

export function diamondAt(kilometres: number): Point[] {
  const { lat, lng } = north(kilometres);
  return [north(kilometres - 1), { lat, lng: lng + 0.02 }, north(kilometres + 1), { lat, lng: lng - 0.02 }];
}

export function drawTerritory(admin: Caller, kilometres = 0): Promise<Territory> {
  return admin.call(territoryRoutes.create, { body: { name: "Hohe Heide", polygon: diamondAt(kilometres) } });
}

export function draftAdvert(advertiser: Caller, kilometres: number, fields: AdvertChanges = {}): Promise<Advert> {
  const texts = { title: "Kirrmais ab Hof", body: "Im Sack zu 25 kg." };
  return advertiser.call(advertRoutes.create, {
    body: { ...texts, ...north(kilometres), startDate: "2020-01-01", endDate: "2099-12-31", ...fields },
  });
}

/** Drafts an advert and submits it. */
export async function placeAdvert(advertiser: Caller, kilometres: number, fields?: AdvertChanges): Promise<Advert> {
  const { id } = await draftAdvert(advertiser, kilometres, fields);
  return advertiser.call(advertRoutes.submit, { params: { id } });
}
