import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { advertStatus, kilometresBetween, withinReach } from "@waidkreis/contracts/rules/adverts";
import { centreOf, hectaresOf } from "@waidkreis/contracts/rules/polygon";
import { dayOf } from "@waidkreis/contracts/rules/time";
import type { Advert, AdvertReview } from "@waidkreis/contracts/schemas/adverts";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { defineCollectionHandlers } from "../collection-handlers";
import type { AdvertRow, Database } from "../database";
import { HttpError } from "../http-error";
import { defineHandler, toList, type CallerContext, type RouteHandler } from "../route-handler";

function getToday({ database, now }: CallerContext): string {
  return dayOf(now, database.group?.timeZone ?? "Europe/Berlin");
}

/** Returns the area-weighted centroid of all territories. */
function findGroupCentre(database: Database): Point | undefined {
  const centres = database.territories.list().map((shape) => ({ ...centreOf(shape), hectares: hectaresOf(shape) }));
  const totalHectares = centres.reduce((sum, { hectares }) => sum + hectares, 0);
  const getMean = (axis: keyof Point): number =>
    centres.reduce((sum, centre) => sum + centre[axis] * centre.hectares, 0) / totalHectares;
  return centres.length > 0 ? { lat: getMean("lat"), lng: getMean("lng") } : undefined;
}

function toAdvertResponse(advert: AdvertRow, context: CallerContext): AdvertRow & Advert {
  return { ...advert, status: advertStatus(advert, [advert.approved], getToday(context)) };
}

export function listAdvertReviews(context: CallerContext): AdvertReview[] {
  const centre = findGroupCentre(context.database);
  if (!centre) return [];
  return context.database.adverts
    .list((advert) => advert.submitted && withinReach(advert, centre))
    .map((advert) => ({ ...toAdvertResponse(advert, context), distanceKm: kilometresBetween(advert, centre) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

function getAdvertReview(context: CallerContext, id: string): AdvertReview {
  const review = listAdvertReviews(context).find((advert) => advert.id === id);
  if (!review) throw new HttpError("notFound");
  return review;
}

function updateOwnAdvert(context: CallerContext & { params: { id: string } }, changes: Partial<AdvertRow>): Advert {
  const advert = context.database.adverts.get(context.params.id);
  if (advert.advertiserId !== context.user.id) throw new HttpError("notFound");
  return toAdvertResponse(Object.assign(advert, changes), context);
}

export const advertHandlers: RouteHandler[] = [
  ...defineCollectionHandlers(advertRoutes, {
    getTable: ({ adverts }) => adverts,
    createRow: ({ body, user }, { id }) => ({
      ...body,
      id,
      advertiserId: user.id,
      advertiserName: user.displayName,
      revision: 1,
      approved: null,
    }),
    updateRow: (advert, { body }) => ({ ...advert, ...body, revision: advert.revision + 1, approved: null }),
    toResponse: toAdvertResponse,
    isVisible: ({ advertiserId }, { user }) => advertiserId === user.id,
  }),

  defineHandler(advertRoutes.submit, (context) => updateOwnAdvert(context, { submitted: true })),

  defineHandler(advertRoutes.withdraw, (context) => updateOwnAdvert(context, { submitted: false, approved: null })),

  defineHandler(advertRoutes.reviews, (context) => toList(listAdvertReviews(context))),

  defineHandler(advertRoutes.review, (context) => {
    const { database, params, body } = context;
    const { id, revision } = getAdvertReview(context, params.advertId);
    if ((body.revision ?? revision) !== revision) throw new HttpError("advertChanged");
    database.adverts.get(id).approved = body.approved;
    return getAdvertReview(context, id);
  }),

  defineHandler(advertRoutes.feed, (context) =>
    toList(
      listAdvertReviews(context).filter(({ status, startDate }) => status === "live" && startDate <= getToday(context)),
    ),
  ),
];
