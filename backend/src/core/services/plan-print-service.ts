import { knownRole } from "@waidkreis/contracts/rules/contact-roles";
import { writePdf } from "../../infrastructure/pdf/pdf-writer";
import { contactRecords } from "../../infrastructure/repositories/contact-repository";
import { eventRecords } from "../../infrastructure/repositories/event-repository";
import { facilityRecords } from "../../infrastructure/repositories/facility-repository";
import { listOfEvent } from "../../infrastructure/repositories/reservation-repository";
import { territoryRecords } from "../../infrastructure/repositories/territory-repository";
import type { Actor, Context } from "../context";
import { planPdf } from "../factories/plan-pdf-factory";
import { found } from "../refusal";

export async function printPlan(
  { db, now }: Context,
  { groupId, language, timeZone }: Actor,
  eventId: string,
): Promise<Buffer> {
  const event = found(await eventRecords.find(db, groupId, eventId));
  const [seats, facilities, territories, contacts] = await Promise.all([
    listOfEvent(db, eventId),
    facilityRecords.list(db, groupId),
    territoryRecords.list(db, groupId),
    contactRecords.list(db, groupId),
  ]);
  const dogHandlers = contacts.filter(({ role }) => knownRole(role) === "dogHandler");
  return writePdf(planPdf({ event, seats, facilities, territories, dogHandlers, language, timeZone, madeAt: now() }));
}
