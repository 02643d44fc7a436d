import { routeName, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import type { Failure } from "../../api/api-error";
import type { Attachment } from "../attachment";

/** A stored format: every later release must be able to send what this one queued. */
export interface OutboxItem {
  version: 1;
  id: string;
  /** Method and path, as in "POST /harvest/reports". */
  route: string;
  input: RouteInput;
  /** What the user calls it. */
  label: string;
  /** Those not yet on the server when the item was queued. */
  attachments: Attachment[];
  /** The server's key for each placeholder uploaded so far. */
  uploaded: Record<string, string>;
  /** The form that made the item, to open it again. */
  editor?: { screen: string; params?: object; newId: string; values: unknown };
  queuedAt: number;
  failures: number;
  retryAt: number;
  /** The request went out and no verdict came back, so the server may have the record. */
  fateUnknown: boolean;
  refusal?: Failure;
}

export type NewOutboxItem = Pick<OutboxItem, "id" | "route" | "input" | "label" | "attachments" | "editor">;

export function routeOf(item: Pick<OutboxItem, "route">): Route {
  const route = routeTable.find((candidate) => routeName(candidate) === item.route);
  if (!route) throw new Error(`The outbox holds an item for the unknown route ${item.route}.`);
  return route;
}

/** The id of the record that the item creates or changes. */
export function subjectOf({ input }: Pick<OutboxItem, "input">): string | undefined {
  return (input.params?.id ?? (input.body as { id?: string } | undefined)?.id) as string | undefined;
}

export function storedNamesOf({ attachments }: Pick<OutboxItem, "attachments">): string[] {
  return attachments.flatMap(({ file, poster }) => [file, poster].flatMap((kept) => kept?.storedAs ?? []));
}

/** Changes to one record go out in the order they were made. A refused one holds nothing up. */
export function waitsForEarlier(item: OutboxItem, all: OutboxItem[]): boolean {
  const thread = (of: OutboxItem): string => subjectOf(of) ?? of.route;
  return all.some((other) => other.queuedAt < item.queuedAt && !other.refusal && thread(other) === thread(item));
}
