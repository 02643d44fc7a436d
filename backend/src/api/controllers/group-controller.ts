import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { describeUser } from "../../core/services/account-service";
import { exportGroup } from "../../core/services/export-service";
import { changeGroup, foundGroup, replaceInviteCode } from "../../core/services/group-service";
import { joinGroup, searchGroups, withdrawRequest } from "../../core/services/joining-service";
import type { Router } from "../router";

export function groupController({ handle }: Router, context: Context): void {
  handle(groupRoutes.search, async ({ query }) => wholeList(await searchGroups(context, query.search)));
  handle(groupRoutes.create, ({ actor, body }) => foundGroup(context, actor, body));
  handle(groupRoutes.update, ({ actor, body }) => changeGroup(context, actor, body));
  handle(groupRoutes.export, async ({ actor, reply }) =>
    reply.type("application/zip").send(await exportGroup(context, actor)),
  );
  handle(groupRoutes.replaceCode, ({ actor }) => replaceInviteCode(context, actor));

  handle(groupRoutes.join, async ({ actor, body }) => {
    await joinGroup(context, actor, body);
    return describeUser(context, actor.id);
  });

  handle(groupRoutes.withdraw, async ({ actor }) => {
    await withdrawRequest(context, actor);
    return describeUser(context, actor.id);
  });
}
