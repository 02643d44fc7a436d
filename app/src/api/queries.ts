import { QueryClient, type InfiniteData, type Query } from "@tanstack/react-query";
import { resourceOf, urlOf, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import type { List } from "@waidkreis/contracts/schemas/common";
import { ApiError } from "./api-error";
import { request } from "./client";

/** With its ETag, an answer that has not changed is confirmed without being sent again. */
export interface Tagged<Answer = unknown> {
  answer: Answer;
  etag?: string;
}

type Page = Tagged<List<unknown>>;
export type Pages = InfiniteData<Page, string | null>;
type Key = readonly [resource: string, path: string, url: string, kind: "one" | "pages"];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The system's idea of being online is only a hint, so a request is always tried.
      networkMode: "always",
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
  },
});

async function revalidate<Answer>(
  route: Route,
  input: RouteInput,
  known: Tagged<Answer> | undefined,
): Promise<Tagged<Answer>> {
  const response = await request(route, input, { headers: known?.etag ? { "If-None-Match": known.etag } : {} });
  return known && response.status === 304 ? known : { answer: response.data, etag: response.headers.etag };
}

export function readQuery(route: Route, input: RouteInput = {}): { queryKey: Key; queryFn(): Promise<Tagged> } {
  const queryKey: Key = [resourceOf(route), route.path, urlOf(route, input), "one"];
  return { queryKey, queryFn: () => revalidate(route, input, queryClient.getQueryData<Tagged>(queryKey)) };
}

interface PagesQuery {
  queryKey: Key;
  initialPageParam: string | null;
  queryFn(context: { pageParam: string | null }): Promise<Page>;
  getNextPageParam(last: Page): string | null;
}

export function pagesQuery(route: Route, input: RouteInput = {}): PagesQuery {
  const queryKey: Key = [resourceOf(route), route.path, urlOf(route, input), "pages"];
  return {
    queryKey,
    initialPageParam: null,
    getNextPageParam: (last) => last.answer.nextCursor,
    queryFn({ pageParam: cursor }) {
      const known = queryClient.getQueryData<Pages>(queryKey);
      return revalidate(
        route,
        { ...input, query: { ...input.query, cursor } },
        known?.pages[known.pageParams.indexOf(cursor)],
      );
    },
  };
}

export function itemsOf(data: Page | Pages): unknown[] {
  return ("pages" in data ? data.pages : [data]).flatMap((page) => page.answer.items);
}

/** The newest copy of a record in any cached answer of that list route. */
export function findListed(list: Route, id: string): { record: unknown; updatedAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [resourceOf(list), list.path] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ state }) => ({
      record: state.data && itemsOf(state.data as Page | Pages).find((item) => (item as { id: string }).id === id),
      updatedAt: state.dataUpdatedAt,
    }))
    .find(({ record }) => record);
}

/** The hashed keys of what must be current offline too, and so is refreshed even while no screen shows it. */
export const keptCurrent = new Set<string>();

export async function refreshResources(resources: readonly string[]): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean => resources.includes(queryKey[0] as string);
  // A first load that is still under way may have been answered before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({
    predicate: (query) => predicate(query) && (query.isActive() || keptCurrent.has(query.queryHash)),
    refetchType: "all",
  });
}

export function refreshAfter(write: Route): Promise<void> {
  return refreshResources([resourceOf(write), ...(write.outdates ?? [])]);
}
