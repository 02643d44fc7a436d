import { importRoutes } from "@waidkreis/contracts/routes/imports";

export default async function imports() {
  const polygon = [
    { lat: 63, lng: 11 },
    { lat: 63, lng: 11.02 },
    { lat: 63.01, lng: 11.01 },
  ];
  const facilities = [{ type: "hide", name: "Eichenkanzel", description: "Am Graben", lat: 63.002, lng: 11.01 }];
  const list = { file: { name: "liste.csv", bytes: "Name;E-Mail\nKarl Vogt;karl@waidkreis.test" } };
  const contact = { role: "dogHandler", name: "Karl Vogt", phone: "0171 2345", email: "karl@waidkreis.test", note: "" };
  return [
    [importRoutes.previewMap, { file: { name: "karte.gpx", bytes: '<gpx><wpt lat="53" lon="11"/></gpx>' } }],
    [importRoutes.previewContacts, list],
    [importRoutes.previewMembers, list],
    [importRoutes.saveMap, { body: { territories: [{ name: "Moorkamp", polygon, holes: [] }], facilities } }],
    [importRoutes.saveContacts, { body: { items: [contact] } }],
  ];
}
