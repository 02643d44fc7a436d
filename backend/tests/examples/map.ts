import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";

const triangle = (size) => [
  { lat: 52.95 - size, lng: 10.2 - size },
  { lat: 52.95 - size, lng: 10.2 + size },
  { lat: 52.95 + size, lng: 10.2 },
];

export default async function map({ admin, member }) {
  const territory = { name: "Eichengrund", polygon: triangle(0.02), holes: [triangle(0.001)] };
  const facility = {
    type: "hide",
    name: "Moorkanzel",
    description: "Am Graben",
    lat: 52.94,
    lng: 10.2,
    reservable: true,
  };
  const ofTerritory = { id: (await admin.call(territoryRoutes.create, { body: territory })).id };
  const ofFacility = { id: (await admin.call(facilityRoutes.create, { body: facility })).id };
  const defect = { facilityId: ofFacility.id, description: "Dritte Sprosse morsch" };
  const check = { facilityId: ofFacility.id, checkedOn: "2024-04-12", note: "Ohne Befund" };
  const ofDefect = { id: (await member.call(facilityRoutes.reportDefect, { body: defect })).id };
  const ofCheck = { id: (await admin.call(facilityRoutes.recordCheck, { body: check })).id };
  return [
    [territoryRoutes.get, { params: ofTerritory }],
    [territoryRoutes.create, { body: territory }],
    [territoryRoutes.update, { params: ofTerritory, body: territory }],
    [territoryRoutes.remove, { params: ofTerritory }],
    [facilityRoutes.get, { params: ofFacility }],
    [facilityRoutes.create, { body: facility }],
    [facilityRoutes.update, { params: ofFacility, body: { ...facility, closed: false, closedReason: "" } }],
    [facilityRoutes.remove, { params: ofFacility }],
    [facilityRoutes.reportDefect, { body: defect }],
    [facilityRoutes.clearDefect, { params: ofDefect }],
    [facilityRoutes.listChecks, { query: { facilityId: ofFacility.id } }],
    [facilityRoutes.recordCheck, { body: check }],
    [facilityRoutes.removeCheck, { params: ofCheck }],
  ];
}
