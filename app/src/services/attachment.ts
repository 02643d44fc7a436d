import { DAY_MS } from "@waidkreis/contracts/rules/time";
import type { MediaKind } from "@waidkreis/contracts/schemas/media";
import { randomUUID } from "expo-crypto";
import * as z from "zod";

/** A file copied into the app's own storage, where the system does not purge it. */
export interface KeptFile {
  /** A relative name, since iOS moves the app's container on an update. */
  storedAs: string;
  name: string;
  mimeType: string;
}

export interface FileSource extends Omit<KeptFile, "storedAs"> {
  uri: string;
}

/**
 * A record's file, as a form holds it. While it has a `file` it is not uploaded yet, and `key` is a
 * placeholder that the outbox replaces wherever it stands in the request.
 */
export interface Attachment {
  key: string;
  kind: MediaKind;
  name: string;
  file?: KeptFile;
  poster?: KeptFile;
  /** It was picked, and is still being shrunk or compressed. */
  preparing?: boolean;
}

export const attachmentList = z
  .array(z.custom<Attachment>())
  .refine((attachments) => !attachments.some(({ preparing }) => preparing), "filePreparing");

export function attachmentsOf(keys: string[], kind: MediaKind = "image"): Attachment[] {
  return keys.map((key) => ({ key, kind, name: "" }));
}

export function keysOf(attachments: Attachment[]): string[] {
  return attachments.map(({ key }) => key);
}

export function newKeptFile({ name, mimeType }: FileSource): KeptFile {
  return { storedAs: `${Date.now()}_${randomUUID()}${/\.\w{1,5}$/.exec(name)?.[0] ?? ""}`, name, mimeType };
}

/** Files that no outbox item needs. Young ones may still belong to an open form. */
export function abandoned(storedNames: string[], needed: Set<string>): string[] {
  return storedNames.filter((name) => !needed.has(name) && Date.now() - parseInt(name, 10) > DAY_MS);
}
