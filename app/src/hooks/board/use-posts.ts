import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Post, PostKind } from "@waidkreis/contracts/schemas/board";
import { useMemo, useState } from "react";
import { subjectOf, type OutboxItem } from "../../services/outbox/outbox-item";
import { useList, useRecord, type Read } from "../data/use-read";
import { useQueued } from "../outbox/use-queued";

/** Leaves out what the user has deleted or hidden while that still waits in the outbox. */
export function useRemaining<Item extends Post>(posts: Item[] | undefined): Item[] | undefined {
  const leaving = useQueued(boardRoutes.remove, moderationRoutes.hidePost, moderationRoutes.hideAuthor)
    .filter(({ refusal }) => !refusal)
    .map(subjectOf)
    .join();
  return useMemo(
    () => posts?.filter(({ id, authorId }) => !leaving.includes(id) && !(authorId && leaving.includes(authorId))),
    [posts, leaving],
  );
}

/** A segment's posts, and the user's unsent changes to it. */
export function usePosts(kind: PostKind): Read<Post[]> & { queued: OutboxItem[] } {
  const read = useList(boardRoutes.list, { query: { kind } });
  const created = useQueued(boardRoutes.create).filter(({ input }) => input.body.kind === kind);
  const changed = useQueuedChanges(read.data ?? []);
  return { ...read, data: useRemaining(read.data), queued: [...created, ...changed] };
}

export function useQueuedChanges(posts: Post[]): OutboxItem[] {
  return useQueued(boardRoutes.update, boardRoutes.remove).filter((item) =>
    posts.some(({ id }) => id === subjectOf(item)),
  );
}

/** Offline, a post may be known from its segment or only from the map. */
export function usePost(id: string | undefined): Read<Post> {
  const listed = useRecord(boardRoutes, id);
  const mapped = useRecord({ get: boardRoutes.get, list: boardRoutes.sightings }, id);
  return listed.updatedAt >= mapped.updatedAt ? listed : mapped;
}

/** The loaded pages of reels. The reel `startId` is prepended if a deep link names one beyond those pages. */
export function useReels(startId: string): Read<Post[]> {
  const list = usePosts("reel");
  // A reel that leaves the list has been hidden or deleted.
  const [wasListed] = useState(() => list.data?.some(({ id }) => id === startId));
  const isMissing = !wasListed && list.data?.every(({ id }) => id !== startId);
  const { data: linkedPost } = usePost(isMissing ? startId : undefined);
  const [linkedReel] = useRemaining(linkedPost?.kind === "reel" ? [linkedPost] : []) ?? [];
  return list.data && linkedReel ? { ...list, data: [linkedReel, ...list.data] } : list;
}
