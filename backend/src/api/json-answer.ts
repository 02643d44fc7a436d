import type { FastifyReply, FastifyRequest } from "fastify";
import { hash } from "node:crypto";

/** Tags a read, and answers 304 if the caller has it already. The app keeps its own copy, so no browser may. */
export function sendJson(request: FastifyRequest, reply: FastifyReply, answer: unknown): FastifyReply {
  const json = Buffer.from(JSON.stringify(answer));
  if (request.method === "GET") {
    const tag = hash("sha1", json, "base64url");
    reply.header("etag", `W/"${tag}"`);
    if (request.headers["if-none-match"]?.includes(tag)) return reply.status(304).send();
  }
  return reply.type("application/json; charset=utf-8").send(json);
}
