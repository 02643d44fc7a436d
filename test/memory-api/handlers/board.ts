import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { fieldsOfKind, onMapSince, postProblems } from "@waidkreis/contracts/rules/board";
import { PICTURES, REELS } from "@waidkreis/contracts/rules/media";
import { iso } from "@waidkreis/contracts/rules/time";
import type { Post, RegisterEntry } from "@waidkreis/contracts/schemas/board";
import { randomUUID } from "node:crypto";
import { defineCollectionHandlers } from "../collection-handlers";
import type { Database, PostRow, RegisterRow } from "../database";
import { assertNoFieldErrors, HttpError } from "../http-error";
import { defineHandler, toList, type CallerContext, type RouteHandler } from "../route-handler";
import { getAttachableMedia } from "./media";
import { notifySubscribers } from "./notices";

function findRegisterEntry(database: Database, userId: string): RegisterRow | undefined {
  return database.registerEntries.list().find((entry) => entry.userId === userId);
}

function findOrCreateRegisterEntry({ database, user, now }: CallerContext, id: string = randomUUID()): RegisterRow {
  const member = { userId: user.id, userName: user.displayName, groupId: database.getGroup().id };
  const entry = { ...member, id, approved: false, declined: false, createdAt: now };
  return findRegisterEntry(database, user.id) ?? database.registerEntries.save(entry);
}

function isPending(database: Database, post: PostRow): boolean {
  return post.kind === "opportunity" && !findRegisterEntry(database, post.authorId)?.approved;
}

function isHidden(post: PostRow, { user }: CallerContext): boolean {
  return user.hiddenIds.has(post.id) || (!post.anonymous && user.hiddenIds.has(post.authorId));
}

/** Clears the fields of other kinds and validates the rest. */
function normalizePost({ database, now }: CallerContext, input: PostRow): PostRow {
  const post = { ...input, ...fieldsOfKind(input.kind, input) };
  assertNoFieldErrors(postProblems(post, now));
  for (const key of post.mediaKeys) getAttachableMedia(database, key, PICTURES);
  if (post.videoId) getAttachableMedia(database, post.videoId, REELS);
  return post;
}

export function toPostResponse(post: PostRow, { database, user }: CallerContext): Post {
  return {
    ...post,
    authorId: post.anonymous ? null : post.authorId,
    authorName: post.anonymous ? null : database.users.get(post.authorId).displayName,
    mine: post.authorId === user.id,
    status: isPending(database, post) ? "pending" : "published",
  };
}

export function toRegisterResponse(database: Database, entry: RegisterRow): RegisterEntry {
  const pendingPosts = database.posts.list((post) => post.authorId === entry.userId && isPending(database, post));
  return { ...entry, pendingPosts: pendingPosts.length };
}

export const boardHandlers: RouteHandler[] = [
  ...defineCollectionHandlers(boardRoutes, {
    getTable: ({ posts }) => posts,
    createRow(context, keys) {
      const { body, user, now } = context;
      const post = normalizePost(context, { ...body, ...keys, authorId: user.id, createdAt: now });
      if (post.kind === "opportunity") findOrCreateRegisterEntry(context);
      if (post.kind === "venison" && body.push) {
        notifySubscribers(context, { kind: "venison", targetId: post.id, title: post.title || post.cut });
      }
      return post;
    },
    updateRow(post, context) {
      if (post.authorId !== context.user.id) throw new HttpError("notAuthor");
      return normalizePost(context, { ...post, ...context.body });
    },
    removeRow(post, { database, user }) {
      if (post.authorId !== user.id && user.role !== "admin") throw new HttpError("notAuthor");
      database.posts.delete(post.id);
    },
    toResponse: toPostResponse,
    isVisible: (post, { database, user }) =>
      !isPending(database, post) || post.authorId === user.id || user.role === "admin",
    selectRows(posts, context) {
      const { kind } = context.query;
      return posts.filter((post) => (!kind || post.kind === kind) && !isHidden(post, context)).reverse();
    },
  }),

  defineHandler(boardRoutes.sightings, (context) => {
    const isRecent = ({ sightedAt }: PostRow): boolean =>
      sightedAt !== null && iso(sightedAt) >= onMapSince(context.now);
    const sightings = context.database.posts.list((post) => isRecent(post) && !isHidden(post, context));
    return toList(sightings.map((post) => toPostResponse(post, context)));
  }),

  defineHandler(boardRoutes.register, ({ database, user }) => {
    const entries = database.registerEntries.list(({ userId }) => user.role === "admin" || userId === user.id);
    return toList(entries.map((entry) => toRegisterResponse(database, entry)));
  }),

  defineHandler(boardRoutes.joinRegister, (context) => {
    const entry = findOrCreateRegisterEntry(context, context.body.id);
    entry.declined = false;
    return toRegisterResponse(context.database, entry);
  }),

  defineHandler(boardRoutes.decideEntry, ({ database, params, body: { approved } }) => {
    const entry = Object.assign(database.registerEntries.get(params.id), { approved, declined: !approved });
    return toRegisterResponse(database, entry);
  }),
];
