import { readdir } from "node:fs/promises";

/** Everything in the server's media folder, unfinished uploads included, once due jobs have run. */
export async function storedFiles(server) {
  await server.jobsDone();
  return (await readdir(server.context.settings.MEDIA_DIR)).sort();
}
