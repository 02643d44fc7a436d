import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Context } from "../../core/context";
import { complain, dismissComplaints, setAuthorHidden, setPostHidden } from "../../core/services/moderation-service";
import { gatherWaiting } from "../../core/services/waiting-service";
import { listHidden } from "../../infrastructure/repositories/hiding-repository";
import type { Router } from "../router";

export function moderationController({ handle }: Router, context: Context): void {
  handle(moderationRoutes.complain, ({ actor, body }) => complain(context, actor, body));
  handle(moderationRoutes.dismissComplaints, ({ actor, params }) => dismissComplaints(context, actor, params.id));
  handle(moderationRoutes.hidden, ({ actor }) => listHidden(context.db, actor));
  handle(moderationRoutes.hidePost, ({ actor, params }) => setPostHidden(context, actor, params.id, true));
  handle(moderationRoutes.showPost, ({ actor, params }) => setPostHidden(context, actor, params.id, false));
  handle(moderationRoutes.hideAuthor, ({ actor, params }) => setAuthorHidden(context, actor, params.id, true));
  handle(moderationRoutes.showAuthor, ({ actor, params }) => setAuthorHidden(context, actor, params.id, false));
  handle(moderationRoutes.waiting, ({ actor }) => gatherWaiting(context, actor));
}
