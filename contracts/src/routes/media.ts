import * as z from "zod";
import { LIMITS } from "../rules/limits";
import { mediaKey } from "../schemas/common";
import { mediaFacts, mediaSize } from "../schemas/media";
import { route, type Refusals } from "./route";

export const mediaRoutes = {
  /** A video may bring a picture along in a second field, `poster`, which becomes its thumbnail. */
  upload: route({ method: "POST", path: "/media", access: "account", upload: true, response: mediaFacts }),
  read: route({
    method: "GET",
    path: "/media/:key",
    access: "account",
    mediaCookie: true,
    params: z.object({ key: mediaKey }),
    query: z.object({ size: mediaSize.default("full") }),
    serves: "*/*",
  }),
};

export const mediaRefusals = {
  mediaUnknown: [404, "There is no such upload of this account. Upload the file again."],
  mediaNotAllowed: [403, "Files are for approved members and for advertisers."],
  mediaTypeRefused: [415, "Only JPEG, PNG and WebP pictures, MP4, MOV and WebM videos, and PDF files are accepted."],
  mediaWrongKind: [400, "This record takes only these kinds of file: {kinds}."],
  mediaDamaged: [400, "The file is damaged or incomplete."],
  tooManyPixels: [413, `A picture may have at most ${LIMITS.imagePixels / 1e6} megapixels.`],
  videoCodecRefused: [415, "Phones cannot play this video's codec. Save it as MP4 with H.264 and AAC."],
  videoTooLong: [413, "The video may last at most {seconds} seconds."],
  storageFull: [413, "The storage limit of {megabytes} MB is reached."],
  rangeOutsideFile: [416, "The range lies outside the file."],
  fileStoreDown: [503, "Files cannot be stored or read just now. Try again shortly."],
} as const satisfies Refusals;
