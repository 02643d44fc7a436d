import * as z from "zod";
import { LIMITS } from "../rules/limits";
import { user } from "../schemas/account";
import { listOf, text } from "../schemas/common";
import { group, groupChanges, groupSummary, joinRequest, newGroup } from "../schemas/groups";
import { route, type Refusals } from "./route";

const outdates = ["me"];

export const groupRoutes = {
  search: route({
    method: "GET",
    path: "/groups",
    access: "account",
    query: z.object({ search: text().min(2) }),
    response: listOf(groupSummary),
  }),
  create: route({ method: "POST", path: "/groups", access: "account", body: newGroup, response: group, outdates }),
  join: route({ method: "POST", path: "/groups/join", access: "account", body: joinRequest, response: user, outdates }),
  withdraw: route({ method: "DELETE", path: "/groups/join", access: "account", response: user, outdates }),
  update: route({
    method: "PATCH",
    path: "/group",
    access: "admin",
    body: groupChanges,
    response: group,
    outdates: ["me", "harvest", "events"],
  }),
  export: route({ method: "GET", path: "/group/export.zip", access: "admin", serves: "application/zip" }),
  replaceCode: route({ method: "POST", path: "/group/invite-code", access: "admin", response: group, outdates }),
};

export const groupRefusals = {
  alreadyPlaced: [409, "This account belongs to a group or a business already."],
  foundingClosed: [403, "The operator of this server has not allowed this address to found a group."],
  inviteCodeWrong: [404, "No group has this invite code."],
  tooManyCodes: [429, `At most ${LIMITS.wrongInviteCodesPerHour} wrong invite codes in an hour.`],
} as const satisfies Refusals;
