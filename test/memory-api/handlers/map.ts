import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { PICTURES } from "@waidkreis/contracts/rules/media";
import { centreOf, hectaresOf, shapeProblem } from "@waidkreis/contracts/rules/polygon";
import { canReserve, isOver } from "@waidkreis/contracts/rules/slots";
import { isStand } from "@waidkreis/contracts/rules/stand-condition";
import type { SafetyCheck } from "@waidkreis/contracts/schemas/facilities";
import { randomUUID } from "node:crypto";
import { defineCollectionHandlers } from "../collection-handlers";
import type { Database } from "../database";
import { assertNoFieldErrors, HttpError } from "../http-error";
import { defineHandler, toList, type RouteHandler } from "../route-handler";
import { getAttachableMedia } from "./media";

function validatePhotoKeys(database: Database, { photoKeys }: { photoKeys: string[] }): void {
  for (const key of photoKeys) getAttachableMedia(database, key, PICTURES);
}

function listSafetyChecks(database: Database, facilityId: string): SafetyCheck[] {
  return database.safetyChecks
    .list((check) => check.facilityId === facilityId)
    .sort((left, right) => right.checkedOn.localeCompare(left.checkedOn));
}

export const mapHandlers: RouteHandler[] = [
  ...defineCollectionHandlers(territoryRoutes, {
    getTable: ({ territories }) => territories,
    createRow: ({ body, now }, keys) => ({ ...body, ...keys, updatedAt: now }),
    updateRow(previousTerritory, { body, now }) {
      const territory = { ...previousTerritory, ...body, updatedAt: now };
      const polygonError = shapeProblem(territory);
      assertNoFieldErrors(polygonError ? { polygon: polygonError } : {});
      return territory;
    },
    toResponse(territory) {
      const { lat, lng } = centreOf(territory);
      return { ...territory, hectares: hectaresOf(territory), centreLat: lat, centreLng: lng };
    },
  }),

  ...defineCollectionHandlers(facilityRoutes, {
    getTable: ({ facilities }) => facilities,
    createRow({ database, body, now }, keys) {
      validatePhotoKeys(database, body);
      return { ...body, ...keys, reservable: body.reservable ?? isStand(body), createdAt: now };
    },
    updateRow(previousFacility, { database, body, now }) {
      const facility = { ...previousFacility, ...body };
      validatePhotoKeys(database, facility);
      if (!canReserve(facility)) {
        database.reservations.deleteWhere((slot) => slot.facilityId === facility.id && !isOver(slot, now));
      }
      return facility;
    },
    removeRow({ id }, { database }) {
      database.facilities.delete(id);
      for (const table of [database.reservations, database.defects, database.safetyChecks]) {
        table.deleteWhere(({ facilityId }) => facilityId === id);
      }
    },
    toResponse: (facility, { database }) => ({
      ...facility,
      checkedOn: listSafetyChecks(database, facility.id)[0]?.checkedOn ?? null,
    }),
  }),

  defineHandler(facilityRoutes.listDefects, ({ database }) => toList(database.defects.list())),

  defineHandler(facilityRoutes.reportDefect, ({ database, user, now, body: { id = randomUUID(), ...fields } }) => {
    if (!database.facilities.find(fields.facilityId)) throw new HttpError("notFound");
    validatePhotoKeys(database, fields);
    const defect = { ...fields, id, userId: user.id, authorName: user.displayName, createdAt: now };
    return database.defects.find(id) ?? database.defects.save(defect);
  }),

  defineHandler(facilityRoutes.clearDefect, ({ database, user, params }) => {
    if (user.role !== "admin" && database.defects.get(params.id).userId !== user.id) throw new HttpError("notAllowed");
    database.defects.delete(params.id);
  }),

  defineHandler(facilityRoutes.listChecks, ({ database, query }) =>
    toList(listSafetyChecks(database, query.facilityId)),
  ),

  defineHandler(facilityRoutes.recordCheck, ({ database, user, now, body: { id = randomUUID(), ...fields } }) => {
    if (!database.facilities.find(fields.facilityId)) throw new HttpError("notFound");
    const check = { ...fields, id, authorName: user.displayName, createdAt: now };
    return database.safetyChecks.find(id) ?? database.safetyChecks.save(check);
  }),

  defineHandler(facilityRoutes.removeCheck, ({ database, params }) => database.safetyChecks.delete(params.id)),
];
