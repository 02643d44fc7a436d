import { hashKey, type QueryKey } from "@tanstack/react-query";
import type { AnswerOf, InputOf, Route, RouteInput } from "@waidkreis/contracts/routes/route";
import type { User } from "@waidkreis/contracts/schemas/account";
import type { Group } from "@waidkreis/contracts/schemas/groups";
import { keptCurrent, pagesQuery, queryClient, readQuery } from "../../api/queries";

/** Fetches what a feature must be able to show offline, even if its screens were never opened. */
export type Preload = (member: User & { group: Group }) => Promise<unknown>[];

function preloaded<Options extends { queryKey: QueryKey }>(options: Options): Options & { staleTime: number } {
  keptCurrent.add(hashKey(options.queryKey));
  // What the open screen has just fetched is not fetched again.
  return { ...options, staleTime: 2_000 };
}

/** Fills the cache for `useRead` with the same arguments. */
export async function preloadRead<R extends Route>(route: R, input?: InputOf<R>): Promise<AnswerOf<R>> {
  return (await queryClient.fetchQuery(preloaded(readQuery(route, input as RouteInput)))).answer as AnswerOf<R>;
}

/** Fills the cache for `useList` with the same arguments, and yields the first page. */
export async function preloadList<R extends Route>(route: R, input?: InputOf<R>): Promise<AnswerOf<R>> {
  const { pages } = await queryClient.fetchInfiniteQuery(preloaded(pagesQuery(route, input as RouteInput)));
  return pages[0]?.answer as AnswerOf<R>;
}
