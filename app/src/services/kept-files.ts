import { ApiError } from "../api/api-error";
import { newKeptFile, type FileSource, type KeptFile } from "./attachment";
import { deviceFolder } from "./device-folder";

const folder = deviceFolder("outbox");

export async function keepFile(source: FileSource): Promise<KeptFile> {
  const kept = newKeptFile(source);
  await folder.copyIn(kept.storedAs, source.uri).catch(() => {
    throw new ApiError({ status: 400, code: "deviceFull" });
  });
  return kept;
}

export async function openKeptFile({ storedAs, ...file }: KeptFile): Promise<FileSource> {
  const uri = await folder.uriOf(storedAs);
  if (!uri) throw new ApiError({ status: 400, code: "fileLost" });
  return { ...file, uri };
}

export const listKeptFiles = folder.list;
export const dropKeptFiles = folder.drop;
