import multipart from "@fastify/multipart";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { Readable } from "node:stream";
import type { Context } from "../../core/context";
import { Refusal } from "../../core/refusal";
import { describeStored, readStored } from "../../core/services/media-service";
import { storeUpload } from "../../core/services/upload-service";
import { byteRange } from "../byte-range";
import { incomingFiles } from "../incoming-files";
import type { Router } from "../router";

// A key's bytes never change. Varying on the credentials keeps a browser from showing them to its next user.
const CACHING = { "cache-control": "private, max-age=31536000, immutable", vary: "Authorization, Cookie" };

export async function mediaController({ app, handle }: Router, context: Context): Promise<void> {
  await app.register(multipart);

  handle(mediaRoutes.upload, ({ actor, request }) => storeUpload(context, actor, incomingFiles(request)));

  handle(mediaRoutes.read, async ({ actor, params, query, request, reply }) => {
    const { name, contentType, bytes } = await describeStored(context, actor, params.key, query.size);
    const caching = { ...CACHING, etag: `"${name}"` };
    if (request.headers["if-none-match"]?.includes(caching.etag)) return reply.status(304).headers(caching).send();

    const asked = byteRange(request.headers.range, bytes);
    if (asked === "outside") {
      reply.header("content-range", `bytes */${bytes}`);
      throw new Refusal("rangeOutsideFile");
    }
    const range = asked === "whole" ? undefined : asked;
    const content = request.method === "HEAD" ? Readable.from([]) : await readStored(context, name, range);
    if (range) reply.status(206).header("content-range", `bytes ${range.start}-${range.end}/${bytes}`);
    reply.headers({
      ...caching,
      "content-type": contentType,
      "content-length": range ? range.end - range.start + 1 : bytes,
      "accept-ranges": "bytes",
      "x-content-type-options": "nosniff",
    });
    return reply.send(content);
  });
}
