import { AwsV4Signer } from "aws4fetch";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { pipeline } from "node:stream/promises";
import type { FileStore } from "./file-store";

const SILENCE_MS = 60_000;

/** Logs keep an error's code and drop its message. */
function failure(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** `address` is `https://key:secret@host/bucket`. The bucket must exist. */
export function s3Store(address: string, region: string): FileStore {
  const { origin, pathname, protocol, username, password } = new URL(address);
  const credentials = { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) };

  // Node's own client, since `fetch` keeps a copy of a streamed body in memory.
  async function send(
    method: string,
    name: string,
    headers: Record<string, string> = {},
    bodyPath?: string,
  ): Promise<IncomingMessage> {
    const url = `${origin}${pathname.replace(/\/$/, "")}/${name}`;
    const signed = await new AwsV4Signer({ ...credentials, service: "s3", region, method, url, headers }).sign();
    const options = { method, headers: Object.fromEntries(signed.headers), timeout: SILENCE_MS };
    return new Promise((resolve, reject) => {
      const request = (protocol === "https:" ? https : http).request(url, options, (response) => {
        const status = response.statusCode ?? 500;
        if (status >= 300) return void request.destroy(failure(`S3_${status}`));
        // From here on the reader sets the pace, and a paused video reads nothing for long.
        request.setTimeout(0);
        resolve(response);
      });
      request.on("error", reject).on("timeout", () => request.destroy(failure("S3_SILENT")));
      if (bodyPath) pipeline(createReadStream(bodyPath), request).catch(reject);
      else request.end();
    });
  }

  return {
    async put(name, localPath) {
      const headers = { "content-length": String((await stat(localPath)).size) };
      (await send("PUT", name, headers, localPath)).resume();
    },
    read: (name, range) => send("GET", name, range && { range: `bytes=${range.start}-${range.end}` }),
    remove: async (name) => void (await send("DELETE", name)).resume(),
  };
}
