import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { isOver } from "@waidkreis/contracts/rules/slots";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { useMemo } from "react";
import { useRead, type Read } from "../data/use-read";
import { useGroupReservations } from "../reservations/use-reservations";

/** An event's stands. The group's reservations hold every coming plan, so one that was never opened reads offline. */
export function usePlan(id: string): Read<Reservation[]> {
  const plan = useRead(huntRoutes.plan, { params: { id } });
  const group = useGroupReservations();
  const listed = useMemo(() => group.data?.filter(({ eventId }) => eventId === id), [group.data, id]);
  const isPast = plan.data && plan.data.items.length > 0 && isOver(plan.data, group.updatedAt) && !listed?.length;
  return group.updatedAt > plan.updatedAt && !isPast ? { ...group, data: listed } : { ...plan, data: plan.data?.items };
}
