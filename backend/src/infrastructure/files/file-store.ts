import type { Readable } from "node:stream";

export interface FileStore {
  /** Stores a finished local file under that name, whole or not at all. */
  put(name: string, localPath: string): Promise<void>;
  /** `range` is in bytes, both ends included. */
  read(name: string, range?: { start: number; end: number }): Promise<Readable>;
  remove(name: string): Promise<void>;
}
