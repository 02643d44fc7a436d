import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { INVITE_ALPHABET, INVITE_LENGTH } from "@waidkreis/contracts/rules/invite-code";
import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { randomInt, randomUUID } from "node:crypto";
import type { Database, UserRow } from "../database";
import { HttpError } from "../http-error";
import { defineHandler, toList, type RouteHandler } from "../route-handler";
import { assertNotLastAdmin, assertUnassigned, toUserResponse } from "./account";

function createInviteCode(): string {
  return Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join("");
}

function listMembers(database: Database): UserRow[] {
  return database.users.list(({ groupId }) => groupId !== null);
}

export const groupHandlers: RouteHandler[] = [
  defineHandler(groupRoutes.search, ({ database: { group }, query }) =>
    toList(group && matchesSearch(query.search, group.name) ? [group] : []),
  ),

  defineHandler(groupRoutes.create, ({ database, user, now, body: { id = randomUUID(), displayName, ...fields } }) => {
    assertUnassigned(user);
    if (database.group) throw new HttpError("foundingClosed");
    Object.assign(user, { displayName, groupId: id, role: "admin", status: "active" });
    const calendar = { timeZone: "Europe/Berlin", seasonStartMonth: 4 };
    database.group = { ...fields, ...calendar, id, inviteCode: createInviteCode(), createdAt: now };
    return database.group;
  }),

  defineHandler(groupRoutes.join, ({ database, user, body }) => {
    assertUnassigned(user);
    if (body.inviteCode && body.inviteCode !== database.group?.inviteCode) throw new HttpError("inviteCodeWrong");
    Object.assign(user, { displayName: body.displayName, groupId: database.getGroup().id, status: "pending" });
    return toUserResponse(database, user);
  }),

  defineHandler(groupRoutes.withdraw, ({ database, user }) => {
    if (user.status !== "pending") throw new HttpError("notPending");
    user.groupId = null;
    return toUserResponse(database, user);
  }),

  defineHandler(groupRoutes.update, ({ database, body }) => Object.assign(database.getGroup(), body)),

  defineHandler(groupRoutes.replaceCode, ({ database }) => {
    database.invitedEmails.clear();
    return Object.assign(database.getGroup(), { inviteCode: createInviteCode() });
  }),

  defineHandler(memberRoutes.list, ({ database }) => toList(listMembers(database))),

  defineHandler(memberRoutes.get, ({ database, params }) => database.users.get(params.id)),

  defineHandler(memberRoutes.update, ({ database, params, body }) => {
    const member = database.users.get(params.id);
    const { role, status } = { ...member, ...body };
    if (role !== "admin" || status !== "active") assertNotLastAdmin(database, member);
    return Object.assign(member, body);
  }),

  defineHandler(memberRoutes.decline, ({ database, params }) => {
    const member = database.users.get(params.id);
    if (member.status !== "pending") throw new HttpError("notPending");
    member.groupId = null;
  }),

  defineHandler(memberRoutes.approve, ({ database, body }) => {
    const members = listMembers(database).filter(({ id, status }) => body.ids.includes(id) && status === "pending");
    for (const member of members) member.status = "active";
  }),

  defineHandler(memberRoutes.invite, ({ database, body }) => {
    const knownEmails = [...database.invitedEmails, ...listMembers(database).map(({ email }) => email)];
    const invitees = body.items.filter(({ email }) => !knownEmails.includes(email));
    for (const { email } of invitees) database.invitedEmails.add(email);
    return { invited: invitees.length, skipped: body.items.length - invitees.length };
  }),

  defineHandler(importRoutes.checklist, ({ database }) => ({
    territory: database.territories.list().length > 0,
    stands: database.facilities.list().length > 0,
    targets: database.harvestTargets.list().length > 0,
    members: listMembers(database).length + database.invitedEmails.size > 1,
  })),
];
