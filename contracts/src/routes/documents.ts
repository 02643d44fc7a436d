import { documentChanges, groupDocument, newDocument } from "../schemas/documents";
import { collection, type Refusals } from "./route";

export const documentRoutes = {
  ...collection({
    path: "/documents",
    read: "member",
    write: "admin",
    record: groupDocument,
    create: newDocument,
    update: documentChanges,
  }),
};

export const documentRefusals = {} as const satisfies Refusals;
