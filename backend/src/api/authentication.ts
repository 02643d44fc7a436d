import type { Route } from "@waidkreis/contracts/routes/route";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { parse, serialize } from "cookie";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Account, Context } from "../core/context";
import { accountOfMediaToken, accountOfToken, mediaTokenOf } from "../core/services/session-service";

const MEDIA_COOKIE = "waidkreis_media";

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export async function authenticate(
  context: Context,
  request: FastifyRequest,
  route: Route,
): Promise<Account | undefined> {
  const token = bearerToken(request);
  if (token) return accountOfToken(context, token);
  const cookie = route.mediaCookie && parse(request.headers.cookie ?? "")[MEDIA_COOKIE];
  return cookie ? accountOfMediaToken(context, cookie) : undefined;
}

/** Browsers cannot put a header on `<img>` or `<video>`. Without a session token this clears the cookie. */
export function setMediaCookie({ settings }: Context, reply: FastifyReply, sessionToken?: string): void {
  const cookie = serialize(MEDIA_COOKIE, sessionToken ? mediaTokenOf(sessionToken) : "", {
    path: "/api/media",
    httpOnly: true,
    sameSite: "strict",
    secure: settings.PUBLIC_URL.startsWith("https:"),
    maxAge: sessionToken ? LIMITS.sessionDays * 86_400 : 0,
  });
  reply.header("set-cookie", cookie);
}
