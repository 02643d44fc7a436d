import { fileRefusal, kindOfType, type Accepted, type FileTraits } from "@waidkreis/contracts/rules/media";
import type { MediaKind } from "@waidkreis/contracts/schemas/media";
import { ApiError } from "../../api/api-error";
import { withoutExtension } from "../../utils/file-names";
import type { Attachment } from "../attachment";
import { keepFile } from "../kept-files";
import type { PickedFile } from "./picked-file";
import { shrinkPicture } from "./shrink-picture";
import { compressVideo, posterOf, videoBytes, videoSeconds, type Compression } from "./video-tools";

const VIDEO_SIDE = 1_280;

type Prepared = Pick<Attachment, "file" | "poster">;
type Watch = Omit<Compression, "side">;

function check(file: FileTraits, accept: Accepted): void {
  const refusal = fileRefusal(file, accept);
  if (refusal) throw new ApiError({ ...refusal, status: 400 });
}

function unreadable({ mimeType }: PickedFile): never {
  throw new ApiError({ status: 400, code: kindOfType(mimeType) ? "mediaDamaged" : "mediaTypeRefused" });
}

/** Any picture or video counts, since the device converts more formats than the server takes. */
export function kindOfPicked({ mimeType }: PickedFile): MediaKind {
  return (["image", "video"] as const).find((kind) => mimeType.startsWith(kind)) ?? "pdf";
}

async function prepareVideo(picked: PickedFile, accept: Accepted, watch: Watch): Promise<Prepared> {
  check({ kind: "video", seconds: await videoSeconds(picked.uri).catch(() => unreadable(picked)) }, accept);
  // A clip that this device can neither compress nor draw may still play on others, so it goes as it is.
  const uri = await compressVideo(picked.uri, { ...watch, side: VIDEO_SIDE }).catch(() => undefined);
  if (watch.signal.aborted) return {};
  const video = uri ? { uri, name: `${withoutExtension(picked.name)}.mp4`, mimeType: "video/mp4" } : picked;
  check({ kind: "video", sizeBytes: await videoBytes(video.uri) }, accept);
  const still = await posterOf(video.uri).catch(() => undefined);
  const poster = still ? await shrinkPicture({ uri: still, name: "poster", mimeType: "image/jpeg" }) : undefined;
  return { file: await keepFile(video), poster: poster && (await keepFile(poster)) };
}

/** Checks a picked file against the limits, makes it small, and keeps it for the outbox. */
export async function prepareFile(picked: PickedFile, accept: Accepted, watch: Watch): Promise<Prepared> {
  const kind = kindOfPicked(picked);
  if (kind === "pdf" && !kindOfType(picked.mimeType)) unreadable(picked);
  check({ kind }, accept);
  if (kind === "video") return prepareVideo(picked, accept, watch);
  if (kind === "image") return { file: await keepFile(await shrinkPicture(picked).catch(() => unreadable(picked))) };
  check({ kind, sizeBytes: picked.sizeBytes }, accept);
  return { file: await keepFile(picked) };
}
