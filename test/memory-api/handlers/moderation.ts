import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Complaint, Waiting } from "@waidkreis/contracts/schemas/moderation";
import { randomUUID } from "node:crypto";
import { defineHandler, type CallerContext, type RouteHandler } from "../route-handler";
import { listAdvertReviews } from "./adverts";
import { toPostResponse, toRegisterResponse } from "./board";

type HiddenIdContext = CallerContext & { params: { id: string } };

function addHiddenId({ user, params }: HiddenIdContext): void {
  user.hiddenIds.add(params.id);
}

function removeHiddenId({ user, params }: HiddenIdContext): void {
  user.hiddenIds.delete(params.id);
}

function getPendingDecisions(context: CallerContext): Waiting {
  const { database } = context;
  const listComplaints = (targetId: string): Complaint[] =>
    database.complaints.list(({ postId, advertId }) => (postId ?? advertId) === targetId);
  const reviews = listAdvertReviews(context);
  const lists = {
    joinRequests: database.users.list(({ groupId, status }) => groupId !== null && status === "pending"),
    registerEntries: database.registerEntries
      .list(({ approved, declined }) => !approved && !declined)
      .map((entry) => toRegisterResponse(database, entry)),
    adverts: reviews.filter(({ status }) => status === "pending"),
    reportedPosts: database.posts
      .list(({ id }) => listComplaints(id).length > 0)
      .map((post) => ({ post: toPostResponse(post, context), complaints: listComplaints(post.id) })),
    reportedAdverts: reviews
      .filter(({ id, approved }) => approved && listComplaints(id).length > 0)
      .map((advert) => ({ advert, complaints: listComplaints(advert.id) })),
  };
  const shots = database.harvestReports.list(({ status }) => status === "waiting").length;
  return { ...lists, shots, count: shots + Object.values(lists).flat().length };
}

export const moderationHandlers: RouteHandler[] = [
  defineHandler(moderationRoutes.complain, ({ database, user, now, body }) => {
    const { id = randomUUID(), postId = null, advertId = null } = body;
    const complaint = { ...body, id, postId, advertId, reporterName: user.displayName, createdAt: now };
    return database.complaints.find(id) ?? database.complaints.save(complaint);
  }),

  defineHandler(moderationRoutes.dismissComplaints, ({ database, params }) =>
    database.complaints.deleteWhere(({ postId, advertId }) => (postId ?? advertId) === params.id),
  ),

  defineHandler(moderationRoutes.hidden, ({ database, user: { hiddenIds } }) => ({
    authors: database.users
      .list(({ id }) => hiddenIds.has(id))
      .map(({ id, displayName }) => ({ id, name: displayName })),
    posts: database.posts.list(({ id }) => hiddenIds.has(id)),
  })),

  defineHandler(moderationRoutes.hidePost, addHiddenId),
  defineHandler(moderationRoutes.hideAuthor, addHiddenId),
  defineHandler(moderationRoutes.showPost, removeHiddenId),
  defineHandler(moderationRoutes.showAuthor, removeHiddenId),
  defineHandler(moderationRoutes.waiting, getPendingDecisions),
];
