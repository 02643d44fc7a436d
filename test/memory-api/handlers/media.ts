import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { fileRefusal, kindOfType, type Accepted } from "@waidkreis/contracts/rules/media";
import type { MediaFacts } from "@waidkreis/contracts/schemas/media";
import { randomUUID } from "node:crypto";
import type { Database } from "../database";
import { HttpError } from "../http-error";
import { defineHandler, type RouteHandler } from "../route-handler";

/** Throws unless `key` is an upload that satisfies `accepted`. */
export function getAttachableMedia(database: Database, key: string, accepted: Accepted): MediaFacts {
  const media = database.media.find(key);
  if (!media) throw new HttpError("mediaUnknown");
  const error = fileRefusal(media, accepted);
  if (error) throw new HttpError(error.code, error.details);
  return media;
}

export const mediaHandlers: RouteHandler[] = [
  // Files are not decoded: the declared content type is trusted, and dimensions and duration are null.
  defineHandler(mediaRoutes.upload, ({ database, file }) => {
    const kind = file && kindOfType(file.contentType);
    if (!kind) throw new HttpError("mediaTypeRefused");
    const key = randomUUID();
    const metadata = { kind, sizeBytes: file.bytes.length, width: null, height: null, seconds: null };
    return database.media.save({ ...file, ...metadata, id: key, key });
  }),

  defineHandler(mediaRoutes.read, ({ database, params }) => database.media.get(params.key)),
];
