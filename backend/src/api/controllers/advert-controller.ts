import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { listAdvertReviews, listFeedAdverts, reviewAdvert } from "../../core/services/advert-review-service";
import {
  changeAdvert,
  createAdvert,
  findOwnAdvert,
  listOwnAdverts,
  removeAdvert,
  setSubmitted,
} from "../../core/services/advert-service";
import type { Router } from "../router";

export function advertController({ handle }: Router, context: Context): void {
  handle(advertRoutes.list, async ({ actor }) => wholeList(await listOwnAdverts(context, actor)));
  handle(advertRoutes.get, async ({ actor, params }) => found(await findOwnAdvert(context, actor, params.id)));
  handle(advertRoutes.create, ({ actor, body }) => createAdvert(context, actor, body));
  handle(advertRoutes.update, ({ actor, params, body }) => changeAdvert(context, actor, params.id, body));
  handle(advertRoutes.remove, ({ actor, params }) => removeAdvert(context, actor, params.id));
  handle(advertRoutes.submit, ({ actor, params }) => setSubmitted(context, actor, params.id, true));
  handle(advertRoutes.withdraw, ({ actor, params }) => setSubmitted(context, actor, params.id, false));

  handle(advertRoutes.reviews, async ({ actor }) => wholeList(await listAdvertReviews(context, actor)));
  handle(advertRoutes.review, ({ actor, params, body }) => reviewAdvert(context, actor, params.advertId, body));
  handle(advertRoutes.feed, async ({ actor }) => wholeList(await listFeedAdverts(context, actor)));
}
