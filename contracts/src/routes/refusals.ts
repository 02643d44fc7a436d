import { accountRefusals } from "./account";
import { advertRefusals } from "./adverts";
import { boardRefusals } from "./board";
import { contactRefusals } from "./contacts";
import { documentRefusals } from "./documents";
import { eventRefusals } from "./events";
import { groupRefusals } from "./groups";
import { harvestRefusals } from "./harvest";
import { huntRefusals } from "./hunts";
import { importRefusals } from "./imports";
import { mediaRefusals } from "./media";
import { memberRefusals } from "./members";
import { moderationRefusals } from "./moderation";
import { newsRefusals } from "./news";
import { noticeRefusals } from "./notices";
import { reservationRefusals } from "./reservations";
import { territoryRefusals } from "./territories";
import type { Refusals } from "./route";

export const refusals = {
  invalid: [400, "Invalid input: {problems}."],
  signedOut: [401, "Sign in first."],
  blocked: [401, "This account is blocked."],
  awaitingApproval: [403, "An admin has yet to approve this account."],
  notAllowed: [403, "This account may not do that."],
  notFound: [404, "There is no such record."],
  deletedSince: [404, "This record was created earlier and has been deleted since."],
  idTaken: [409, "This id belongs to another record."],
  tooLarge: [413, "The limit is {megabytes} MB."],
  unsupportedBody: [415, "This route does not take that content type."],
  tooManyRequests: [429, "At most {limit} requests in a minute."],
  fault: [500, "The server failed. Try again later."],
  unavailable: [503, "The database does not answer. Try again shortly."],
  ...accountRefusals,
  ...advertRefusals,
  ...boardRefusals,
  ...contactRefusals,
  ...documentRefusals,
  ...eventRefusals,
  ...groupRefusals,
  ...harvestRefusals,
  ...huntRefusals,
  ...importRefusals,
  ...mediaRefusals,
  ...memberRefusals,
  ...moderationRefusals,
  ...newsRefusals,
  ...noticeRefusals,
  ...reservationRefusals,
  ...territoryRefusals,
} as const satisfies Refusals;

export type RefusalCode = keyof typeof refusals;
