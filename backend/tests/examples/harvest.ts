import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";

export default async function harvest({ admin, member }) {
  const target = { season: "2025/26", species: "roeDeer", ageClass: "buck", target: 1 };
  const body = { species: "roeDeer", ageClass: "buck", sex: "m", category: "shot", at: "2025-05-16T05:10:00+02:00" };
  const details = {
    lat: 52.9,
    lng: 10.1,
    remark: "Am Waldrand",
    count: 1,
    shooterName: "Gast",
    weightKg: 15.5,
    tagNumber: "17",
  };
  await admin.call(harvestRoutes.setTarget, { body: target });
  const file = async () => ({ id: (await member.call(harvestRoutes.create, { body: { ...body, passOn: true } })).id });
  const [booked, toBook, toDismiss, toVoid] = [await file(), await file(), await file(), await file()];
  const query = { season: target.season };
  return [
    [harvestRoutes.list, { query: { ...query, species: "roeDeer", category: "shot", status: "any" } }],
    [harvestRoutes.get, { params: booked }],
    [harvestRoutes.create, { body: { ...body, ...details, category: "fallen", roadKill: true } }],
    [harvestRoutes.update, { params: booked, body: { ...body, ...details } }],
    [harvestRoutes.remove, { params: toVoid }],
    [harvestRoutes.revisions, { params: booked }],
    [harvestRoutes.book, { params: toBook, body: { target: 2 } }],
    [harvestRoutes.dismiss, { params: toDismiss }],
    [harvestRoutes.setTarget, { body: target }],
    [harvestRoutes.copyTargets, { body: { season: "2026/27" } }],
    [harvestRoutes.overview, { query }],
    [harvestRoutes.statistics, { query }],
    [harvestRoutes.overviewCsv, { query }],
    [harvestRoutes.listCsv, { query }],
    [harvestRoutes.listPdf, { query }],
  ];
}
