import { contact, contactChanges, newContact } from "../schemas/contacts";
import { collection, type Refusals } from "./route";

export const contactRoutes = {
  ...collection({
    path: "/contacts",
    read: "member",
    write: "admin",
    record: contact,
    create: newContact,
    update: contactChanges,
  }),
};

export const contactRefusals = {} as const satisfies Refusals;
