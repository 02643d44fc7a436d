import type { Complaint, Waiting } from "@waidkreis/contracts/schemas/moderation";
import { listComplaints } from "../../infrastructure/repositories/complaint-repository";
import { countWaitingShots } from "../../infrastructure/repositories/harvest-repository";
import { listReportedPosts } from "../../infrastructure/repositories/post-repository";
import { listEntries } from "../../infrastructure/repositories/register-repository";
import { listPendingMembers } from "../../infrastructure/repositories/user-repository";
import type { Actor, Context } from "../context";
import { toPostResponse } from "../factories/post-factory";
import { listAdvertReviews } from "./advert-review-service";

/** All that waits for an admin's decision. */
export async function gatherWaiting(context: Context, actor: Actor): Promise<Waiting> {
  const { db } = context;
  const [joinRequests, entries, reviews, posts, complaints, shots] = await Promise.all([
    listPendingMembers(db, actor.groupId),
    listEntries(db, actor.groupId),
    listAdvertReviews(context, actor),
    listReportedPosts(db, actor),
    listComplaints(db, actor.groupId),
    countWaitingShots(db, actor.groupId),
  ]);
  const about = (id: string): Complaint[] => complaints.filter(({ postId, advertId }) => id === (postId ?? advertId));

  const lists = {
    joinRequests,
    registerEntries: entries.filter(({ approved, declined }) => !approved && !declined),
    adverts: reviews.filter(({ approved }) => approved === null),
    reportedPosts: posts.map((post) => ({ post: toPostResponse(post, actor.id), complaints: about(post.id) })),
    reportedAdverts: reviews
      .filter(({ id, approved }) => approved && about(id).length > 0)
      .map((advert) => ({ advert, complaints: about(advert.id) })),
  };
  return { ...lists, shots, count: Object.values(lists).flat().length + shots };
}
