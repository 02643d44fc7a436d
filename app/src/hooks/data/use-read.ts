import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { AnswerOf, InputOf, Route, RouteInput } from "@waidkreis/contracts/routes/route";
import type { List } from "@waidkreis/contracts/schemas/common";
import { isRefusal } from "../../api/api-error";
import { findListed, itemsOf, pagesQuery, readQuery, type Tagged } from "../../api/queries";
import { useScreenFocused } from "../routing/use-screen-focused";
import { useMay } from "../session/use-user";

export interface Read<Data> {
  /** The last known answer. It stays while offline, and goes when the server refuses. */
  data: Data | undefined;
  error: Error | null;
  /** When the server last confirmed the data, in epoch milliseconds. */
  updatedAt: number;
  refetch(): Promise<unknown>;
  /** Set while a paged list has more. */
  loadMore?(): void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Revalidates this often while the screen is open. */
  everyMs?: number;
}

type ItemOf<R extends Route> = AnswerOf<R> extends List<infer Item> ? Item : never;

const answerOf = ({ answer }: Tagged): unknown => answer;

// A hidden screen stops listening, and so revalidates when it comes back.
function useOptions(
  route: Route,
  { enabled = true, everyMs }: ReadOptions = {},
): { enabled: boolean; subscribed: boolean; refetchInterval?: number } {
  return { enabled: useMay(route.access) && enabled, subscribed: useScreenFocused(), refetchInterval: everyMs };
}

function readOf<Data>({
  data,
  error,
  dataUpdatedAt,
  refetch,
}: Pick<UseQueryResult, "data" | "error" | "dataUpdatedAt"> & Pick<Read<Data>, "refetch">): Read<Data> {
  return { data: isRefusal(error) ? undefined : (data as Data), error, updatedAt: dataUpdatedAt, refetch };
}

/** Paints from the cache, then revalidates. A route that the user may not call is never asked. */
export function useRead<R extends Route>(route: R, input?: InputOf<R>, options?: ReadOptions): Read<AnswerOf<R>> {
  return readOf(
    useQuery({ ...readQuery(route, input as RouteInput), ...useOptions(route, options), select: answerOf }),
  );
}

/** The items of a list route, over all pages loaded so far. */
export function useList<R extends Route>(route: R, input?: InputOf<R>, options?: ReadOptions): Read<ItemOf<R>[]> {
  const query = useInfiniteQuery({
    ...pagesQuery(route, input as RouteInput),
    ...useOptions(route, options),
    select: itemsOf,
  });
  async function loadMore(): Promise<void> {
    // Cancelling a running refetch would leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
  return { ...readOf(query), loadMore: query.hasNextPage ? loadMore : undefined };
}

/** One record of a collection. Until the server answers, a cached list's copy stands in, so it opens offline too. */
export function useRecord<Get extends Route>(
  routes: { get: Get; list: Route },
  id: string | undefined,
): Read<AnswerOf<Get>> {
  const read = useRead(routes.get, { params: { id } } as InputOf<Get>, { enabled: id !== undefined });
  const listed = id && !isRefusal(read.error) ? findListed(routes.list, id) : undefined;
  return listed && listed.updatedAt > read.updatedAt
    ? { ...read, data: listed.record as AnswerOf<Get>, updatedAt: listed.updatedAt }
    : read;
}
