import type { FastifyReply, FastifyRequest } from "fastify";
import { hash } from "node:crypto";

const ETAG_LENGTH = 16;

/** Omits the headers that only apply to a body. A refresh consists of dozens of these responses. */
function sendNotModified(reply: FastifyReply): FastifyReply {
  return reply.removeHeader("content-security-policy").removeHeader("x-content-type-options").status(304).send();
}

/** Sends `body` as JSON. A GET response carries an ETag, and is a 304 if `If-None-Match` contains it. */
export function sendJson(request: FastifyRequest, reply: FastifyReply, body: unknown): FastifyReply {
  const json = Buffer.from(JSON.stringify(body));
  if (request.method === "GET") {
    const etag = hash("sha1", json, "base64url").slice(0, ETAG_LENGTH);
    reply.header("etag", `W/"${etag}"`);
    if (request.headers["if-none-match"]?.includes(etag)) return sendNotModified(reply);
  }
  return reply.type("application/json; charset=utf-8").send(json);
}
