import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { MINUTE_MS } from "@waidkreis/contracts/rules/time";
import type { FastifyRequest } from "fastify";
import { invalid, Refusal } from "../core/refusal";
import type { IncomingFile } from "../core/services/receive-file";

const LARGEST_UPLOAD = LIMITS.videoBytes + LIMITS.fileBytes;

/** A body that breaks off or stalls is the sender's fault, not the server's. */
async function* fromSender<Item>(request: FastifyRequest, items: AsyncIterable<Item>): AsyncGenerator<Item> {
  const watch = (): NodeJS.Timeout => setTimeout(() => request.raw.destroy(), MINUTE_MS);
  let stall = watch();
  try {
    for await (const item of items) {
      clearTimeout(stall);
      yield item;
      stall = watch();
    }
  } catch {
    throw invalid({ file: "invalid" });
  } finally {
    clearTimeout(stall);
  }
}

/** The files of a multipart request, as they arrive. */
export async function* incomingFiles(request: FastifyRequest): AsyncGenerator<IncomingFile> {
  if (!request.isMultipart()) throw invalid({ file: "required" });
  try {
    if (Number(request.headers["content-length"]) > LARGEST_UPLOAD)
      throw new Refusal("tooLarge", { megabytes: LIMITS.videoBytes / MEGABYTE });
    const limits = { fileSize: LARGEST_UPLOAD, files: 2, fields: 10, fieldSize: 1_000 };
    for await (const { fieldname, file } of fromSender(request, request.files({ limits })))
      yield { field: fieldname, chunks: fromSender(request, file) };
  } finally {
    // A browser reads no answer until it has sent everything, so the rest of a refused upload is let run out.
    request.raw.unpipe().resume();
  }
}
