import { advertStatus } from "@waidkreis/contracts/rules/adverts";
import type { Advert } from "@waidkreis/contracts/schemas/adverts";
import type { AdvertRow } from "../../infrastructure/schema/adverts";

export function advertResponse(row: AdvertRow, verdicts: (boolean | null)[], today: string): Advert {
  const { submitted, createdAt, ...fields } = row;
  return { ...fields, status: advertStatus(row, verdicts, today) };
}
