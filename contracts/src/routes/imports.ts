import {
  checklist,
  contactPreview,
  contactSelection,
  importResult,
  mapPreview,
  mapSelection,
  memberPreview,
} from "../schemas/imports";
import { route, type Refusals } from "./route";

const preview = { method: "POST", access: "admin", upload: true } as const;
const save = { method: "POST", access: "admin", response: importResult } as const;

/** A preview stores nothing. The members picked from one are saved by `POST /invitations`. */
export const importRoutes = {
  previewMap: route({ ...preview, path: "/imports/map", response: mapPreview }),
  previewContacts: route({ ...preview, path: "/imports/contacts", response: contactPreview }),
  previewMembers: route({ ...preview, path: "/imports/members", response: memberPreview }),
  saveMap: route({
    ...save,
    path: "/imports/map/selection",
    body: mapSelection,
    outdates: ["territories", "facilities", "feed", "checklist"],
  }),
  saveContacts: route({ ...save, path: "/imports/contacts/selection", body: contactSelection, outdates: ["contacts"] }),
  checklist: route({ method: "GET", path: "/checklist", access: "admin", response: checklist }),
};

export const importRefusals = {
  importEmpty: [400, "The file is empty, or holds nothing to import."],
  importNotAMap: [415, "This is not a GPX, KML, KMZ or GeoJSON file. Export the map in one of these formats."],
  importNotATable: [
    415,
    'This is not an .xlsx or CSV file, or it has a password. Save the list as .xlsx or "CSV UTF-8".',
  ],
  importNotUtf8: [
    400,
    'The file\'s encoding is not UTF-8, so umlauts would be garbled. Save it as UTF-8: in Excel, as .xlsx or "CSV UTF-8".',
  ],
  importDamaged: [400, "The file is damaged or incomplete. Save or export it again."],
  importDamagedAt: [400, "The file's XML is damaged or incomplete near line {line}. Save or export it again."],
  importNotJson: [400, "The file is not valid JSON: it is damaged or incomplete. Export it again."],
  importOpenQuote: [400, "A quotation mark in row {row} is out of place. Remove it, or save the list as .xlsx."],
  importNoNameColumn: [400, 'No column is headed "Name", "Last name" or "Company". Add a row of headings.'],
  importNoEmailColumn: [400, 'No column is headed "E-mail". Add a row of headings.'],
  importTooDeep: [400, "The file is nested more than {limit} levels deep."],
  importUnpacksTooLarge: [413, "Unpacked, the file is larger than the limit of {megabytes} MB."],
  importTooManyRows: [413, "One import takes at most {limit} rows or shapes. Split the file."],
  importTooManyPoints: [413, "One import takes at most {limit} boundary points. Split the file."],
  importTooDetailed: [413, "One import takes at most {limit} XML or JSON elements. Split the file."],
  importTooManyCells: [413, "The table spans more than {limit} cells. Copy the list into a new one."],
} as const satisfies Refusals;
