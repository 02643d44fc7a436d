import type { AnswerOf, ParsedOf, Route } from "@waidkreis/contracts/routes/route";
import type { List } from "@waidkreis/contracts/schemas/common";
import type { Database, UserRow } from "./database";

/** The `file` part of an upload, or the response of a route that `serves` a file. */
export interface FileContent {
  contentType: string;
  bytes: Uint8Array;
}

export interface CallerContext {
  database: Database;
  user: UserRow;
  serverUrl: string;
  /** The time of the request, in ISO 8601. */
  now: string;
  file?: FileContent;
}

export type RequestContext<R extends Route> = ParsedOf<R> &
  (R["access"] extends "public" ? Omit<CallerContext, "user"> : CallerContext);

type HandlerResult<R extends Route> = R extends { serves: string }
  ? FileContent
  : AnswerOf<R> extends { ok: true }
    ? void
    : AnswerOf<R>;

export interface RouteHandler {
  route: Route;
  handleRequest(context: never): unknown;
}

/** A `handleRequest` that returns nothing responds with `{ ok: true }`. */
export function defineHandler<R extends Route>(
  route: R,
  handleRequest: (context: RequestContext<R>) => HandlerResult<R>,
): RouteHandler {
  return { route, handleRequest };
}

export function toList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}
