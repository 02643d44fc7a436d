import { day } from "@waidkreis/contracts/schemas/common";

const twoDigits = (digits: string): string => digits.padStart(2, "0");

/** Reads "7,5", "7.5", "1.200,50" and "12,- €". "1.200" could mean two things, so it is not read. */
export function readNumber(typed: string): number | undefined {
  const bare = typed.replace(/\s|€|(eur|euro|kg)\s*$/gi, "").replace(/[.,][-–]*$/, "");
  if (/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(bare)) return undefined;
  if (/^-?\d{1,3}(\.\d{3})+,\d+$/.test(bare)) return Number(bare.replaceAll(".", "").replace(",", "."));
  if (/^-?\d{1,3}(,\d{3})+\.\d+$/.test(bare)) return Number(bare.replaceAll(",", ""));
  return /^-?\d*[.,]?\d+$/.test(bare) ? Number(bare.replace(",", ".")) : undefined;
}

/** Reads "6", "630", "6:30", "6.30" and "18 Uhr" as "06:30" and the like. */
export function readClock(typed: string): string | undefined {
  const [, hour, minute = "00"] = /^(\d{1,2}?)(?:[:.,\s]?(\d\d))?\s*(?:uhr|h)?$/i.exec(typed.trim()) ?? [];
  if (hour === undefined || Number(hour) > 23 || Number(minute) > 59) return undefined;
  return `${twoDigits(hour)}:${minute}`;
}

/** Reads "1.4.2027", "01/04/27", "01042027" and "2027-04-01". The day comes before the month. */
export function readDay(typed: string): string | undefined {
  const bare = typed.replace(/\s/g, "");
  const [, date = "", month = "", year] =
    /^(\d\d?)[.,/-](\d\d?)[.,/-](\d{4}|\d\d)$/.exec(bare) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(bare) ?? [];
  return day.safeParse(year ? `${year.padStart(4, "20")}-${twoDigits(month)}-${twoDigits(date)}` : bare).data;
}
