import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";
import type { Demo } from "@waidkreis/dev/demo/demo";
import type { Stop } from "../stop";

function pathWith(word: string, pathOf: (document: GroupDocument) => string): (demo: Demo) => Promise<string> {
  return async ({ admin }) => {
    const document = (await admin.call(documentRoutes.list)).items.find(({ title }) => title.includes(word));
    if (!document) throw new Error(`The demo group has no document on "${word}".`);
    return pathOf(document);
  };
}

export default [
  { name: "documents", as: "admin", path: "/more/documents" },
  { name: "documents-empty", as: "founder", path: "/more/documents" },
  { name: "documents-new", as: "admin", path: "/more/documents/new" },
  { name: "documents-edit", as: "admin", path: pathWith("Zuschuss", ({ id }) => `/more/documents/${id}/edit`) },
  { name: "documents-pdf", as: "admin", path: pathWith("Jagdzeiten", ({ id }) => `/more/documents/${id}`) },
  { name: "documents-picture", as: "member", path: pathWith("Mühlenweg", ({ id }) => `/more/documents/${id}`) },
  {
    name: "media-pdf",
    as: "member",
    path: pathWith("Standkarte", ({ fileKey }) => `/news/pdf/${fileKey}?name=Standkarte`),
  },
  { name: "media-photos", as: "member", path: pathWith("Mühlenweg", ({ fileKey }) => `/news/photos/${fileKey}`) },
] satisfies Stop[];
