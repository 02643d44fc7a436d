import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { cancelReservation } from "../../core/services/cancellation-service";
import { listGroupReservations, reserve } from "../../core/services/reservation-service";
import { listUpcomingOfUser } from "../../infrastructure/repositories/reservation-repository";
import type { Router } from "../router";

export function reservationController({ handle }: Router, context: Context): void {
  const { mine, ofGroup, create, cancel } = reservationRoutes;
  handle(mine, async ({ actor }) => wholeList(await listUpcomingOfUser(context.db, actor.id, context.now())));
  handle(ofGroup, async ({ actor, query }) => wholeList(await listGroupReservations(context, actor, query.day)));
  handle(create, ({ actor, body }) => reserve(context, actor, body));
  handle(cancel, ({ actor, params }) => cancelReservation(context, actor, params.id));
}
