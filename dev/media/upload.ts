import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import type { MediaFacts } from "@waidkreis/contracts/schemas/media";
import sharp from "sharp";
import type { Caller } from "../server/caller";

/** Uploads a file, and a video's poster with it. Returns the key. */
export async function upload(uploader: Caller, bytes: Uint8Array, poster?: Uint8Array): Promise<string> {
  const body = new FormData();
  body.append("file", new Blob([Buffer.from(bytes)]), "file");
  if (poster) body.append("poster", new Blob([Buffer.from(poster)]), "poster");
  const response = await uploader.attempt(mediaRoutes.upload, { body });
  if (response.statusCode >= 400) throw new Error(`The upload answered ${response.statusCode}: ${response.body}`);
  return response.json<MediaFacts>().key;
}

/** The cheapest valid picture, for a test that only needs a key. */
export async function uploadDot(uploader: Caller): Promise<string> {
  const dot = sharp({ create: { width: 8, height: 8, channels: 3, background: "#2f5d3f" } });
  return upload(uploader, await dot.jpeg().toBuffer());
}
