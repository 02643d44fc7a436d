import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { invalid, Refusal } from "../core/refusal";
import { isDatabaseDown, sqlState } from "../infrastructure/database";

function refusalFor(error: FastifyError, bodyLimit: number): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal("tooLarge", { megabytes: bodyLimit / MEGABYTE });
  if (error.statusCode === 415) return new Refusal("unsupportedBody");
  if (error.statusCode && error.statusCode < 500) return invalid({ body: "invalid" });
  if (isDatabaseDown(error)) return new Refusal("unavailable");
  // What the request points at was deleted while it ran.
  if (sqlState(error) === "23503") return new Refusal("notFound");
  return new Refusal("fault");
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request.routeOptions.bodyLimit);
  if (refusal.status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, "request failed");
  void reply.status(refusal.status).type("application/json").header("cache-control", "no-store").send(refusal.body);
}
