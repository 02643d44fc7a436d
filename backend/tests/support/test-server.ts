import { startScratchServer, type ScratchOptions } from "@waidkreis/dev/server/scratch-server";
import { afterAll, inject } from "vitest";

/** Call it at the top of a test file. The server and its database last as long as the file. */
export async function testServer(options: ScratchOptions = {}) {
  const server = await startScratchServer({ template: inject("template"), ...options });
  afterAll(() => server.close());
  return server;
}

/** A refusal in one comparable string, such as "409 lastAdmin". */
export async function outcome(attempt) {
  const response = await attempt;
  return response.statusCode < 400 ? String(response.statusCode) : `${response.statusCode} ${response.json().code}`;
}
