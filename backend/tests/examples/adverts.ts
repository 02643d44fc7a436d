import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { drawTerritory, placeAdvert } from "@waidkreis/dev/server/adverts";

export default async function adverts({ admin, advertiser }) {
  await drawTerritory(admin);
  const { id, title, body: text, lat, lng, startDate, endDate } = await placeAdvert(advertiser, 12);
  const body = { title, body: text, lat, lng, startDate, endDate };
  const { get, remove, submit, withdraw } = advertRoutes;
  return [
    [advertRoutes.create, { body }],
    [advertRoutes.update, { params: { id }, body }],
    ...[get, remove, submit, withdraw].map((route) => [route, { params: { id } }]),
    [advertRoutes.review, { params: { advertId: id }, body: { approved: true, revision: 0 } }],
  ];
}
