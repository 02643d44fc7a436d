export interface PhoneNumber {
  /** As it was typed. */
  label: string;
  /** What a phone dials: digits, after a plus sign if there was one. */
  digits: string;
}

// Remarks in brackets, and office hours: their digits are not dialled.
const REMARK = /\([^()]*[a-z][^()]*\)|\b\d\d?([.:]\d\d)?( ?[-–] ?\d\d?([.:]\d\d)?)? ?(Uhr|h)\b/gi;
// A slash follows an area code too, so it parts two numbers only where a whole one stands on either side.
const SLASH_BETWEEN_NUMBERS = /((?:\d[ ()./-]*){9})\/ *(?=\(?[+0](?:[ ()./-]*\d){7})/g;
const NUMBER = /\(?\+?[ (]*\d[\d ()/.\u2010-\u2015\u2212-]*\d/g;
// The zero that is dialled only at home: in brackets after any country code, or bare after those of DE, AT and CH.
const TRUNK_ZERO = /^(\(?(?:\+|00) ?(?:\d{1,3}(?=\)?[ -]*\(0\))|4[139]))[ ()/.-]*0/;
// Among words, a few digits are a room or an extension, unless they are an emergency number.
const WHOLE_NUMBER = /\d{5}|^11\d$/;

/** The numbers in a phone field, which may hold words and more than one: "0171 / 123 45-67 oder 05841 2210". */
export function phoneNumbersIn(typed: string): PhoneNumber[] {
  const parted = typed
    .replace(/[^\S\r\n]/g, " ")
    .replace(REMARK, ",")
    .replace(SLASH_BETWEEN_NUMBERS, "$1,");
  return (parted.match(NUMBER) ?? [])
    .map((match) => match.trim())
    .map((label) => ({ label, digits: label.replace(TRUNK_ZERO, "$1").replace(/[^\d+]/g, "") }))
    .filter(({ label, digits }) => (label === parted.trim() ? digits.length >= 3 : WHOLE_NUMBER.test(digits)));
}
