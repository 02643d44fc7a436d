import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { ANY_FILES, PICTURES } from "@waidkreis/contracts/rules/media";
import type { MediaFacts, MediaSize } from "@waidkreis/contracts/schemas/media";
import { writeFile } from "node:fs/promises";
import { blankPoster, cleanPicture, countPixels, thumbnailOf } from "../../infrastructure/files/pictures";
import { copyVideo, inspectVideo } from "../../infrastructure/files/videos";
import { Refusal } from "../refusal";
import { checkAccepted } from "./attachment-service";
import type { ReceivedFile } from "./receive-file";

export interface CleanFile extends Omit<MediaFacts, "key" | "sizeBytes"> {
  paths: Partial<Record<MediaSize, string>>;
}

/** A failed system call is this server's trouble, such as a full disk. Whatever else a decoder throws is the file's. */
function blameFile(error: NodeJS.ErrnoException): never {
  throw error.syscall ? error : new Refusal("mediaDamaged");
}

async function readPicture({ kind, path }: ReceivedFile): ReturnType<typeof cleanPicture> {
  checkAccepted({ kind }, PICTURES);
  if ((await countPixels(path).catch(blameFile)) > LIMITS.imagePixels) throw new Refusal("tooManyPixels");
  return cleanPicture(path).catch(blameFile);
}

/** Writes what is to be stored beside the received file: upright, without metadata, and with a thumbnail. */
export async function cleanFile(file: ReceivedFile, poster?: ReceivedFile): Promise<CleanFile> {
  const { kind, contentType, path } = file;
  if (kind === "pdf") return { kind, contentType, width: null, height: null, seconds: null, paths: { full: path } };

  const paths = { full: `${path}.clean`, thumbnail: `${path}.thumbnail` };
  if (kind === "image") {
    const { bytes, ...picture } = await readPicture(file);
    await writeFile(paths.full, bytes);
    await writeFile(paths.thumbnail, await thumbnailOf(bytes));
    return { ...picture, kind, seconds: null, paths };
  }

  const { seconds } = await inspectVideo(path).catch(blameFile);
  checkAccepted({ kind, seconds }, ANY_FILES);
  if (!(await copyVideo(path, paths.full).catch(blameFile))) throw new Refusal("videoCodecRefused");
  const video = await inspectVideo(paths.full).catch(blameFile);
  const still = poster ? (await readPicture(poster)).bytes : await blankPoster();
  await writeFile(paths.thumbnail, await thumbnailOf(still));
  return { ...video, kind, paths };
}
