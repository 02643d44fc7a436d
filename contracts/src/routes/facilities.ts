import * as z from "zod";
import { byId, done, id, listOf } from "../schemas/common";
import {
  defect,
  facility,
  facilityChanges,
  newDefect,
  newFacility,
  newSafetyCheck,
  safetyCheck,
} from "../schemas/facilities";
import { collection, route } from "./route";

const defectWrite = { access: "member", queues: true } as const;
const checkWrite = { access: "admin", queues: true, outdates: ["facilities"] } as const;

export const facilityRoutes = {
  ...collection({
    path: "/facilities",
    read: "member",
    write: "admin",
    record: facility,
    create: newFacility,
    update: facilityChanges,
    outdates: ["reservations", "events", "defects", "checklist"],
  }),
  listDefects: route({ method: "GET", path: "/defects", access: "member", response: listOf(defect) }),
  reportDefect: route({ ...defectWrite, method: "POST", path: "/defects", body: newDefect, response: defect }),
  clearDefect: route({ ...defectWrite, method: "DELETE", path: "/defects/:id", params: byId, response: done }),
  listChecks: route({
    method: "GET",
    path: "/safety-checks",
    access: "member",
    query: z.object({ facilityId: id }),
    response: listOf(safetyCheck),
  }),
  recordCheck: route({
    ...checkWrite,
    method: "POST",
    path: "/safety-checks",
    body: newSafetyCheck,
    response: safetyCheck,
  }),
  removeCheck: route({ ...checkWrite, method: "DELETE", path: "/safety-checks/:id", params: byId, response: done }),
};
