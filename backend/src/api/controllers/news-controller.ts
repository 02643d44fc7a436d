import { newsRoutes } from "@waidkreis/contracts/routes/news";
import type { Context } from "../../core/context";
import { pageOf } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { changeNews, deleteNews, publishNews } from "../../core/services/news-service";
import { findNews, listNews } from "../../infrastructure/repositories/news-repository";
import { readCursor } from "../../infrastructure/repositories/paging";
import type { Router } from "../router";

export function newsController({ handle }: Router, context: Context): void {
  handle(newsRoutes.list, async ({ actor, query }) => {
    const posts = await listNews(context.db, actor.groupId, readCursor(query.cursor));
    return pageOf(posts, ({ id, pinned, createdAt }) => ({ id, rank: Number(pinned), at: createdAt }));
  });
  handle(newsRoutes.get, async ({ actor, params }) => found(await findNews(context.db, actor.groupId, params.id)));
  handle(newsRoutes.create, ({ actor, body }) => publishNews(context, actor, body));
  handle(newsRoutes.update, ({ actor, params, body }) => changeNews(context, actor, params.id, body));
  handle(newsRoutes.remove, ({ actor, params }) => deleteNews(context, actor, params.id));
}
