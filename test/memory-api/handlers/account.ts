import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { User } from "@waidkreis/contracts/schemas/account";
import { randomInt, randomUUID } from "node:crypto";
import type { Database, UserRow } from "../database";
import { HttpError } from "../http-error";
import { defineHandler, type RouteHandler } from "../route-handler";

export function toUserResponse({ group }: Database, user: UserRow): User {
  const visibleGroup = group && { ...group, inviteCode: user.role === "admin" ? group.inviteCode : null };
  return { ...user, group: user.groupId ? visibleGroup : null, mayFoundGroup: group === null };
}

export function assertUnassigned(user: UserRow): void {
  if (user.groupId || user.role === "advertiser") throw new HttpError("alreadyPlaced");
}

export function assertNotLastAdmin(database: Database, user: UserRow): void {
  const otherMembers = database.listActiveMembers().filter((member) => member !== user);
  if (otherMembers.length > 0 && !otherMembers.some(({ role }) => role === "admin")) throw new HttpError("lastAdmin");
}

function findOrCreateUser(database: Database, email: string): UserRow {
  const [existingUser] = database.users.list((user) => user.email === email);
  if (existingUser) return existingUser;
  return database.users.save({
    id: randomUUID(),
    email,
    displayName: "",
    groupId: null,
    role: "member",
    status: "pending",
    pushOptIns: ["news", "documents"],
    mailAlerts: null,
    language: "de",
    hiddenIds: new Set(),
    calendarToken: null,
  });
}

export const accountHandlers: RouteHandler[] = [
  defineHandler(accountRoutes.requestLink, ({ database, body }) => {
    const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, "0");
    database.signInMails.save({ id: randomUUID(), email: body.email, code });
  }),

  defineHandler(accountRoutes.verify, ({ database, body }) => {
    const [mail] = database.signInMails.list(({ id, email, code }) =>
      body.token ? id === body.token : email === body.email && code === body.code,
    );
    if (!mail) throw new HttpError(body.token ? "linkSpent" : "codeWrong");
    database.signInMails.delete(mail.id);
    const user = findOrCreateUser(database, mail.email);
    const token = randomUUID();
    database.userIdsBySessionToken.set(token, user.id);
    return { token, user: toUserResponse(database, user) };
  }),

  defineHandler(accountRoutes.signOut, ({ database: { userIdsBySessionToken }, user }) => {
    for (const [token, userId] of userIdsBySessionToken) if (userId === user.id) userIdsBySessionToken.delete(token);
  }),

  defineHandler(accountRoutes.me, ({ database, user }) => toUserResponse(database, user)),

  defineHandler(accountRoutes.update, ({ database, user, body }) =>
    toUserResponse(database, Object.assign(user, body)),
  ),

  defineHandler(accountRoutes.remove, ({ database, user }) => {
    assertNotLastAdmin(database, user);
    database.users.delete(user.id);
    database.posts.deleteWhere(({ authorId }) => authorId === user.id);
    database.news.deleteWhere(({ authorId }) => authorId === user.id);
    database.reservations.deleteWhere(({ userId }) => userId === user.id);
    database.registerEntries.deleteWhere(({ userId }) => userId === user.id);
    database.adverts.deleteWhere(({ advertiserId }) => advertiserId === user.id);
    for (const report of database.harvestReports.list(({ userId }) => userId === user.id)) {
      database.harvestReports.save({ ...report, userId: null, userName: null });
    }
  }),

  defineHandler(accountRoutes.becomeAdvertiser, ({ database, user, body }) => {
    assertUnassigned(user);
    Object.assign(user, body, { role: "advertiser", status: "active" });
    return toUserResponse(database, user);
  }),
];
