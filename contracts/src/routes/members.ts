import { byId, done, listOf } from "../schemas/common";
import { approvals, invitationResult, invitations, member, memberChanges } from "../schemas/members";
import { route, type Refusals } from "./route";

const adminWrite = { access: "admin", outdates: ["me", "reservations", "waiting", "events"] } as const;

export const memberRoutes = {
  list: route({ method: "GET", path: "/members", access: "admin", response: listOf(member) }),
  get: route({ method: "GET", path: "/members/:id", access: "admin", params: byId, response: member }),
  update: route({
    ...adminWrite,
    method: "PATCH",
    path: "/members/:id",
    params: byId,
    body: memberChanges,
    response: member,
  }),
  decline: route({ ...adminWrite, method: "POST", path: "/members/:id/decline", params: byId, response: done }),
  approve: route({ ...adminWrite, method: "POST", path: "/members/approvals", body: approvals, response: done }),
  invite: route({
    method: "POST",
    path: "/invitations",
    access: "admin",
    body: invitations,
    response: invitationResult,
    outdates: ["checklist"],
  }),
};

export const memberRefusals = {
  lastAdmin: [409, "The group needs an active admin. Make another member an admin first."],
  notPending: [409, "This request to join is no longer open."],
} as const satisfies Refusals;
