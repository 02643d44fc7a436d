import rateLimit from "@fastify/rate-limit";
import type { Access, AnswerOf, ParsedOf, Route } from "@waidkreis/contracts/routes/route";
import { accessRefusal } from "@waidkreis/contracts/rules/access";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { problemKey, problemsByField } from "@waidkreis/contracts/schemas/problems";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type * as z from "zod";
import type { Account, Actor, Context } from "../core/context";
import { invalid, Refusal } from "../core/refusal";
import { authenticate } from "./authentication";
import { API_HEADERS } from "./content-policy";
import { sendJson } from "./json-answer";

declare module "fastify" {
  interface FastifyRequest {
    account: Account | undefined;
  }
}

type ActorFor<Level extends Access> = Level extends "public"
  ? undefined
  : Level extends "member" | "admin"
    ? Actor
    : Account;
type Call<R extends Route> = ParsedOf<R> & {
  actor: ActorFor<R["access"]>;
  request: FastifyRequest;
  reply: FastifyReply;
};
/** A route that only confirms needs no return value. */
type Result<R extends Route> = AnswerOf<R> extends { ok: true } ? void : AnswerOf<R>;

export interface Router {
  /** The handler runs only for a caller with access, and only on valid input. */
  handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<Result<R>> | Result<R>): void;
  /** The controller's own scope, for a plugin or hook that only its routes need. */
  app: FastifyInstance;
}

export type Controller = (router: Router, context: Context) => void | Promise<void>;

function parse(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value ?? {}, { error: problemKey });
  if (result?.error) throw invalid(problemsByField(result.error));
  return result?.data;
}

export async function mountRoutes(root: FastifyInstance, context: Context, controllers: Controller[]): Promise<void> {
  const limit = context.settings.RATE_LIMIT_PER_MINUTE;
  await root.register(rateLimit, { global: false });
  const countRequest = root.createRateLimit({
    // A whole meeting may share one network address.
    max: ({ account }) => (account ? limit : Math.max(limit, LIMITS.publicRequestsPerMinute)),
    timeWindow: 60_000,
    keyGenerator: (request) => request.account?.id ?? request.ip,
  });
  root.decorateRequest("account");

  // Runs before the body is read, so that a stranger's upload costs nothing.
  async function admit(route: Route, request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.headers(API_HEADERS);
    if (route.access !== "public") request.account = await authenticate(context, request, route);
    const refusal = accessRefusal(route.access, request.account);
    if (refusal) throw new Refusal(refusal);
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      reply.header("retry-after", usage.ttlInSeconds);
      throw new Refusal("tooManyRequests", { limit: usage.max });
    }
  }

  function routerFor(app: FastifyInstance): Router {
    const handle: Router["handle"] = (route, handler) => {
      app.route({
        method: route.method,
        url: route.path,
        onRequest: (request, reply) => admit(route, request, reply),
        handler: async (request, reply) => {
          const call = {
            params: parse(route.params, request.params),
            query: parse(route.query, request.query),
            body: parse(route.body, request.body),
            actor: request.account,
            request,
            reply,
          };
          const answer = await handler(call as Call<typeof route>);
          return route.response ? sendJson(request, reply, answer ?? { ok: true }) : (answer ?? reply);
        },
      });
    };
    return { handle, app };
  }

  for (const controller of controllers) {
    await root.register(async (app) => controller(routerFor(app), context), { prefix: "/api" });
  }
}
