import type * as z from "zod";
import { byId, done, listOf } from "../schemas/common";

/**
 * Who may call a route. `account` is anyone signed in, with or without a group;
 * `member` is an approved member or admin.
 */
export type Access = "public" | "account" | "member" | "admin" | "advertiser";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Below `/api`. Its first segment names the resource. */
  path: `/${string}`;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON answer. A route without one names what it `serves`. */
  response?: z.ZodType;
  /** The media type of an answer that is a file. */
  serves?: string;
  /** The request is multipart, with one field named `file`. */
  upload?: boolean;
  /** Also accepts the cookie that lets a browser load pictures and videos. */
  mediaCookie?: boolean;
  /** A write that goes to the outbox when it cannot be sent. */
  queues?: boolean;
  /** Other resources whose cached reads this write outdates. */
  outdates?: readonly string[];
}

type Part = "params" | "query" | "body";
type Sent<R extends Route, P extends Part> =
  R extends Record<P, infer Schema>
    ? object extends z.input<Schema>
      ? Partial<Record<P, z.input<Schema>>>
      : Record<P, z.input<Schema>>
    : Partial<Record<P, never>>;

/** What a caller hands to a route. */
export type InputOf<R extends Route> = Sent<R, "params"> & Sent<R, "query"> & Sent<R, "body">;
/** The same after validation, with defaults filled in. */
export type ParsedOf<R extends Route> = {
  [P in Part]: R extends Record<P, infer Schema> ? z.output<Schema> : undefined;
};
export type AnswerOf<R extends Route> = R extends { response: infer Schema } ? z.output<Schema> : unknown;

/** A feature's refusals: code, status, and the English message for callers other than the app. */
export type Refusals = Record<string, readonly [status: number, message: string]>;

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

export function routeName({ method, path }: Route): string {
  return `${method} ${path}`;
}

export function resourceOf({ path }: Route): string {
  return path.split("/")[1] ?? "";
}

/** The input of any route, for code that serves them all. */
export type RouteInput = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

/** The path and query string below `/api`. */
export function urlOf({ path }: Route, { params = {}, query = {} }: RouteInput = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  return pairs.length > 0 ? `${filled}?${pairs.sort().join("&")}` : filled;
}

interface Collection {
  path: `/${string}`;
  read: Access;
  write: Access;
  record: z.ZodType;
  create: z.ZodType;
  update: z.ZodType;
  query?: z.ZodObject;
  outdates?: readonly string[];
}

type Declared<Who, Response> = Pick<Route, "method" | "path" | "queues" | "outdates"> & {
  access: Who;
  response: Response;
};
type Queues = { queues: true };
type OfOne = { params: typeof byId };

interface CollectionRoutes<C extends Collection> {
  list: Declared<C["read"], ReturnType<typeof listOf<C["record"]>>> & Pick<C, keyof C & "query">;
  get: Declared<C["read"], C["record"]> & OfOne;
  create: Declared<C["write"], C["record"]> & Queues & { body: C["create"] };
  update: Declared<C["write"], C["record"]> & Queues & OfOne & { body: C["update"] };
  remove: Declared<C["write"], typeof done> & Queues & OfOne;
}

/** The five routes of a resource. Its writes queue when there is no connection. */
export function collection<const C extends Collection>(declaration: C): CollectionRoutes<C> {
  const { path, record, query, outdates } = declaration;
  const one = { path: `${path}/:id`, params: byId };
  const read = { method: "GET", access: declaration.read };
  const write = { access: declaration.write, queues: true, outdates };
  return {
    list: { ...read, path, query, response: listOf(record) },
    get: { ...read, ...one, response: record },
    create: { ...write, method: "POST", path, body: declaration.create, response: record },
    update: { ...write, ...one, method: "PATCH", body: declaration.update, response: record },
    remove: { ...write, ...one, method: "DELETE", response: done },
  } as unknown as CollectionRoutes<C>;
}
