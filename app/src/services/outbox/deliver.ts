import type { Route, RouteInput } from "@waidkreis/contracts/routes/route";
import { isRefusal } from "../../api/api-error";
import type { TransferOptions } from "../../api/client";
import type { Attachment } from "../attachment";
import { routeOf, type OutboxItem } from "./outbox-item";

/** The way to the server, as one user. */
export interface Transport {
  /** May try the connection, but sends nothing of the user's. */
  reachable(): Promise<boolean>;
  /** Yields the server's key. */
  upload(attachment: Attachment, options: TransferOptions): Promise<string>;
  send(route: Route, input: RouteInput): Promise<unknown>;
}

interface Delivery extends Required<Pick<TransferOptions, "signal" | "onProgress">> {
  transport: Transport;
  /** Stores the change. It throws if the item was discarded meanwhile, which ends the delivery. */
  note(changes: Partial<OutboxItem>): Promise<void>;
}

function withServerKeys(input: RouteInput, keys: OutboxItem["uploaded"]): RouteInput {
  return JSON.parse(JSON.stringify(input), (_, value: unknown) =>
    typeof value === "string" && Object.hasOwn(keys, value) ? keys[value] : value,
  );
}

/** Uploads what is still missing and only then sends the record, so that it never appears without its files. */
export async function deliver(item: OutboxItem, delivery: Delivery): Promise<unknown> {
  const { transport, note, signal, onProgress } = delivery;
  const route = routeOf(item);
  const uploaded = { ...item.uploaded };
  for (const [index, attachment] of item.attachments.entries()) {
    uploaded[attachment.key] ??= await transport.upload(attachment, {
      signal,
      onProgress: (fraction) => onProgress((index + fraction) / item.attachments.length),
    });
    await note({ uploaded });
  }

  await note({ fateUnknown: true });
  try {
    return await transport.send(route, withServerKeys(item.input, uploaded));
  } catch (error) {
    // The server sweeps files that stay unattached for long.
    if (isRefusal(error, "mediaUnknown") && Object.keys(item.uploaded).length > 0)
      return deliver({ ...item, uploaded: {} }, delivery);
    if (isRefusal(error, "deletedSince") || (route.method === "DELETE" && isRefusal(error, "notFound")))
      return undefined;
    throw error;
  }
}
