import * as z from "zod";
import { advert, advertChanges, advertReview, advertVerdict, newAdvert } from "../schemas/adverts";
import { byId, id, listOf } from "../schemas/common";
import { collection, route, type Refusals } from "./route";

const ownAdvert = { method: "POST", access: "advertiser", params: byId, response: advert, queues: true } as const;

export const advertRoutes = {
  ...collection({
    path: "/adverts",
    read: "advertiser",
    write: "advertiser",
    record: advert,
    create: newAdvert,
    update: advertChanges,
  }),
  submit: route({ ...ownAdvert, path: "/adverts/:id/submit" }),
  withdraw: route({ ...ownAdvert, path: "/adverts/:id/withdraw" }),
  reviews: route({ method: "GET", path: "/advert-reviews", access: "admin", response: listOf(advertReview) }),
  review: route({
    method: "PUT",
    path: "/advert-reviews/:advertId",
    access: "admin",
    params: z.object({ advertId: id }),
    body: advertVerdict,
    response: advertReview,
    queues: true,
    outdates: ["feed", "waiting"],
  }),
  feed: route({ method: "GET", path: "/feed/adverts", access: "member", response: listOf(advertReview) }),
};

export const advertRefusals = {
  advertChanged: [409, "The advertiser has changed this advert since. Look at it again."],
} as const satisfies Refusals;
