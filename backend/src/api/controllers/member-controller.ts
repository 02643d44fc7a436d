import { memberRoutes } from "@waidkreis/contracts/routes/members";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { invite } from "../../core/services/invitation-service";
import { approveMembers, changeMember, declineMember } from "../../core/services/member-service";
import { findMember, listMembers } from "../../infrastructure/repositories/user-repository";
import type { Router } from "../router";

export function memberController({ handle }: Router, context: Context): void {
  handle(memberRoutes.list, async ({ actor }) => wholeList(await listMembers(context.db, actor.groupId)));
  handle(memberRoutes.get, async ({ actor, params }) => found(await findMember(context.db, actor.groupId, params.id)));
  handle(memberRoutes.update, ({ actor, params, body }) => changeMember(context, actor, params.id, body));
  handle(memberRoutes.decline, ({ actor, params }) => declineMember(context, actor, params.id));
  handle(memberRoutes.approve, ({ actor, body }) => approveMembers(context, actor, body.ids));
  handle(memberRoutes.invite, ({ actor, body }) => invite(context, actor, body.items));
}
