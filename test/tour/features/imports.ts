import { chooseImportFile, DISTRICT_GPX } from "../../support/import-files";
import type { Stop } from "../stop";

const LIST = `Adressen des Hegerings

Nachname;Vorname;Funktion;Telefon;E-Mail
Groß;Jürgen;Nachsuchenführer;0171 3920011;juergen.gross@waidkreis.test
von Hohenbostel-Wietzendorf;Marie-Luise;Wolfsberater;1713920012;marie-luise.von.hohenbostel@waidkreis.test
Voß;Käthe;Tierärztin;0171 3920013;kaethe.voss(at)waidkreis.test
Müller;Gisela;Schriftführerin;;gisela.mueller@waidkreis.test
Rabe;Ole;Hundeobmann;0171 3920014;ole.rabe@waidkreis.test`;

function withFile(name: string, kind: string, fileName: string, content: Buffer | string): Stop {
  return { name, as: "admin", path: `/more/imports/${kind}`, act: (page) => chooseImportFile(page, fileName, content) };
}

export default [
  { name: "imports-checklist", as: "founder", path: "/news" },
  { name: "imports-start", as: "admin", path: "/more/imports/map" },
  withFile("imports-map", "map", "Reviergrenzen 2027.gpx", DISTRICT_GPX),
  withFile("imports-contacts", "contacts", "Adressen.csv", LIST),
  withFile("imports-members", "members", "Mitgliederverzeichnis_Hegering_Eichengrund.csv", LIST),
  withFile("imports-refused", "members", "Adressen.csv", Buffer.from(LIST, "latin1")),
] satisfies Stop[];
