import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { kindOfType, maxBytesOf } from "@waidkreis/contracts/rules/media";
import type { MediaKind } from "@waidkreis/contracts/schemas/media";
import { fileTypeFromBuffer } from "file-type";
import { open } from "node:fs/promises";
import { Refusal } from "../refusal";

/** As many bytes as it takes to tell any type. */
const HEAD_BYTES = 4_100;

export interface IncomingFile {
  field: string;
  chunks: AsyncIterable<Buffer>;
}

interface Identity {
  kind: MediaKind;
  contentType: string;
}

export type ReceivedFile = Identity & { path: string };

async function identify(head: Buffer): Promise<Identity> {
  // The detector throws on some malformed archives, which are no accepted type either.
  const contentType = (await fileTypeFromBuffer(head).catch(() => undefined))?.mime ?? "";
  const kind = kindOfType(contentType);
  if (!kind) throw new Refusal("mediaTypeRefused");
  return { kind, contentType };
}

/** Writes the file to `path`. It stops as soon as the first bytes or the size so far rule the file out. */
export async function receiveFile({ chunks }: IncomingFile, path: string): Promise<ReceivedFile> {
  const target = await open(path, "w");
  let head = Buffer.alloc(0);
  let identity: Identity | undefined;
  let bytes = 0;
  try {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (!identity) head = Buffer.concat([head, chunk], Math.min(bytes, HEAD_BYTES));
      if (bytes >= HEAD_BYTES) identity ??= await identify(head);
      const maxBytes = identity ? maxBytesOf(identity.kind) : Infinity;
      if (bytes > maxBytes) throw new Refusal("tooLarge", { megabytes: maxBytes / MEGABYTE });
      await target.appendFile(chunk);
    }
  } finally {
    await target.close();
  }
  return { ...(identity ?? (await identify(head))), path };
}
