import { routeName, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { List } from "@waidkreis/contracts/schemas/common";
import { problemKey, problemsByField } from "@waidkreis/contracts/schemas/problems";
import { Database, type UserRow } from "./database";
import { accountHandlers } from "./handlers/account";
import { advertHandlers } from "./handlers/adverts";
import { boardHandlers } from "./handlers/board";
import { eventHandlers } from "./handlers/events";
import { groupHandlers } from "./handlers/group";
import { harvestHandlers } from "./handlers/harvest";
import { mapHandlers } from "./handlers/map";
import { mediaHandlers } from "./handlers/media";
import { moderationHandlers } from "./handlers/moderation";
import { noticeHandlers } from "./handlers/notices";
import { operationHandlers } from "./handlers/operations";
import { publicationHandlers } from "./handlers/publications";
import { reservationHandlers } from "./handlers/reservations";
import { assertNoFieldErrors, HttpError } from "./http-error";
import { getPage } from "./pagination";
import type { FileContent, RouteHandler } from "./route-handler";

/** Routes that generate or parse a file format have no handler. A test that calls one uses `setHandler`. */
export const routeHandlers: RouteHandler[] = [
  ...accountHandlers,
  ...advertHandlers,
  ...boardHandlers,
  ...eventHandlers,
  ...groupHandlers,
  ...harvestHandlers,
  ...mapHandlers,
  ...mediaHandlers,
  ...moderationHandlers,
  ...noticeHandlers,
  ...operationHandlers,
  ...publicationHandlers,
  ...reservationHandlers,
];

function parseInput(route: Route, input: RouteInput): RouteInput {
  const entries = (["params", "query", "body"] as const).map((part) => {
    const result = route[part]?.safeParse(input[part] ?? {}, { error: problemKey });
    if (result?.error) assertNoFieldErrors(problemsByField(result.error));
    return [part, result?.data];
  });
  return Object.fromEntries(entries);
}

/** A fake backend. Access checks, validation and response shapes come from the route declarations. */
export class MemoryApi {
  readonly database = new Database();
  private readonly handlersByRoute = new Map(routeHandlers.map((handler) => [handler.route, handler]));

  constructor(readonly serverUrl: string) {}

  setHandler(route: Route, handleRequest: RouteHandler["handleRequest"]): void {
    this.handlersByRoute.set(route, { route, handleRequest });
  }

  /** Calls `route` as `user` and returns the response body. Throws an `HttpError` for an error response. */
  callRoute(user: UserRow | undefined, route: Route, input: RouteInput & { file?: FileContent } = {}): unknown {
    const accessErrorCode = accessRefusal(route.access, user);
    if (accessErrorCode) throw new HttpError(accessErrorCode);
    const parsedInput = parseInput(route, input);

    const handler = this.handlersByRoute.get(route);
    if (!handler) throw new Error(`The in-memory API has no handler for ${routeName(route)}. Call setHandler first.`);
    const { database, serverUrl } = this;
    const context = { ...parsedInput, database, serverUrl, user, file: input.file, now: new Date().toISOString() };
    let result = handler.handleRequest(context as never) ?? { ok: true };

    if (route.query?.shape.cursor) result = getPage((result as List<{ id: string }>).items, parsedInput.query?.cursor);
    // Parsing also strips the row fields that the response schema does not declare.
    return route.response ? route.response.parse(result) : result;
  }
}
