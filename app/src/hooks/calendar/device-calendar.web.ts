import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import { shareServed } from "../media/share-file";

export function addToDeviceCalendar({ id, title }: GroupEvent): Promise<void> {
  return shareServed(eventRoutes.file, { params: { id } }, `${title}.ics`);
}
