import type { AnswerOf, InputOf, Route, RouteInput } from "@waidkreis/contracts/routes/route";
import type { User } from "@waidkreis/contracts/schemas/account";
import type { Group } from "@waidkreis/contracts/schemas/groups";
import { pagesQuery, queryClient, readQuery } from "../../api/queries";

/** Fetches what a feature must be able to show offline, even if its screens were never opened. */
export type Preload = (member: User & { group: Group }) => Promise<unknown>[];

// What the open screen has just fetched is not fetched again.
const JUST_FETCHED = { staleTime: 2_000 };

/** Fills the cache for `useRead` with the same arguments. */
export async function preloadRead<R extends Route>(route: R, input?: InputOf<R>): Promise<AnswerOf<R>> {
  return (await queryClient.fetchQuery({ ...readQuery(route, input as RouteInput), ...JUST_FETCHED }))
    .answer as AnswerOf<R>;
}

/** Fills the cache for `useList` with the same arguments, and yields the first page. */
export async function preloadList<R extends Route>(route: R, input?: InputOf<R>): Promise<AnswerOf<R>> {
  const { pages } = await queryClient.fetchInfiniteQuery({
    ...pagesQuery(route, input as RouteInput),
    ...JUST_FETCHED,
  });
  return pages[0]?.answer as AnswerOf<R>;
}
