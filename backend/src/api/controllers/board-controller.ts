import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { onMapSince } from "@waidkreis/contracts/rules/board";
import type { Context } from "../../core/context";
import { pageOf, wholeList } from "../../core/factories/list-factory";
import { toPostResponse } from "../../core/factories/post-factory";
import { found } from "../../core/refusal";
import { changePost, createPost, describePost, removePost } from "../../core/services/post-service";
import { decideEntry, joinRegister } from "../../core/services/register-service";
import { listPosts, listSightings } from "../../infrastructure/repositories/post-repository";
import { listEntries } from "../../infrastructure/repositories/register-repository";
import type { Router } from "../router";

export function boardController({ handle }: Router, context: Context): void {
  const { db } = context;

  handle(boardRoutes.list, async ({ actor, query }) => {
    const posts = (await listPosts(db, actor, query)).map((post) => toPostResponse(post, actor.id));
    return pageOf(posts, ({ createdAt, id }) => ({ at: createdAt, id }));
  });

  handle(boardRoutes.sightings, async ({ actor }) => {
    const sightings = await listSightings(db, actor, onMapSince(context.now()));
    return wholeList(sightings.map((post) => toPostResponse(post, actor.id)));
  });

  handle(boardRoutes.get, async ({ actor, params }) => found(await describePost(db, actor, params.id)));
  handle(boardRoutes.create, ({ actor, body }) => createPost(context, actor, body));
  handle(boardRoutes.update, ({ actor, params, body }) => changePost(context, actor, params.id, body));
  handle(boardRoutes.remove, ({ actor, params }) => removePost(context, actor, params.id));

  handle(boardRoutes.register, async ({ actor }) =>
    wholeList(await listEntries(db, actor.groupId, actor.role === "admin" ? null : actor.id)),
  );
  handle(boardRoutes.joinRegister, ({ actor, body }) => joinRegister(context, actor, body.id));
  handle(boardRoutes.decideEntry, ({ actor, params, body }) => decideEntry(context, actor, params.id, body.approved));
}
