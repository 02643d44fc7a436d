import type { Advert } from "@waidkreis/contracts/schemas/adverts";
import type { Format } from "./format";

export function periodOf({ startDate, endDate }: Advert, format: Format): string {
  return `${format.date(startDate)} – ${format.date(endDate)}`;
}
