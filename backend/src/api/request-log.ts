import type { FastifyReply, FastifyRequest } from "fastify";

/** Logs the route's pattern, never the URL or the caller. Reads that went well show only at debug level. */
export function logRequest(
  { log, method, routeOptions }: FastifyRequest,
  { statusCode, elapsedTime }: FastifyReply,
  done: () => void,
): void {
  const level = method === "GET" && statusCode < 400 ? "debug" : "info";
  log[level]({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, "request");
  done();
}
