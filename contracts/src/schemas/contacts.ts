import * as z from "zod";
import { phoneNumbersIn } from "../rules/phone";
import { changesOf, bodyText, email, id, text, title } from "./common";
import { orEmpty } from "./or-empty";

/** Empty, or with a number in it that can be dialled. It is stored as typed. */
export const phoneOrEmpty = text().refine((typed) => !typed || phoneNumbersIn(typed).length > 0, "phone");
export const emailOrEmpty = text().refine((typed) => !typed || email.safeParse(typed).success, "email");

export const contactFields = z.object({
  /** One of `CONTACT_ROLES`, or any other text. */
  role: orEmpty(text()),
  name: title,
  phone: orEmpty(phoneOrEmpty),
  email: orEmpty(emailOrEmpty),
  note: orEmpty(bodyText),
});

export const contact = z.object({
  id,
  groupId: id,
  role: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  note: z.string(),
});

export const newContact = contactFields.extend({ id: id.optional() });
export const contactChanges = changesOf(contactFields);

export type Contact = z.infer<typeof contact>;
export type ContactFields = z.infer<typeof contactFields>;
