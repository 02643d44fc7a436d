import { accountRoutes } from "@waidkreis/contracts/routes/account";
import type { Context } from "../../core/context";
import { becomeAdvertiser, deleteAccount, describeUser } from "../../core/services/account-service";
import { exportAccount } from "../../core/services/export-service";
import { endSession } from "../../core/services/session-service";
import { requestLink, signIn } from "../../core/services/sign-in-service";
import { updateUser } from "../../infrastructure/repositories/user-repository";
import { bearerToken, setMediaCookie } from "../authentication";
import type { Router } from "../router";

export function accountController({ handle }: Router, context: Context): void {
  handle(accountRoutes.requestLink, ({ body, request }) => requestLink(context, body, request.ip));

  handle(accountRoutes.verify, async ({ body, reply }) => {
    const { token, userId } = await signIn(context, body);
    setMediaCookie(context, reply, token);
    return { token, user: await describeUser(context, userId) };
  });

  handle(accountRoutes.signOut, async ({ request, reply }) => {
    await endSession(context, bearerToken(request));
    setMediaCookie(context, reply);
  });

  handle(accountRoutes.me, ({ actor, request, reply }) => {
    setMediaCookie(context, reply, bearerToken(request));
    return describeUser(context, actor.id);
  });

  handle(accountRoutes.update, async ({ actor, body }) => {
    await updateUser(context.db, actor.id, body);
    return describeUser(context, actor.id);
  });

  handle(accountRoutes.export, async ({ actor, reply }) =>
    reply.type("application/zip").send(await exportAccount(context, actor)),
  );

  handle(accountRoutes.remove, async ({ actor, reply }) => {
    await deleteAccount(context, actor);
    setMediaCookie(context, reply);
  });

  handle(accountRoutes.becomeAdvertiser, async ({ actor, body }) => {
    await becomeAdvertiser(context, actor, body.displayName);
    return describeUser(context, actor.id);
  });
}
