import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { afterAll } from "vitest";

/** The three object calls of S3 over a map, on loopback. It checks who signed, but not the signature. */
export async function s3StandIn() {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    const answer = (status, body?) => response.writeHead(status).end(body);
    const { method, url, headers } = request;
    if (!headers.authorization?.startsWith("AWS4-HMAC-SHA256 Credential=key/")) return answer(403);
    if (method === "DELETE") return answer(204, void objects.delete(url));
    if (method === "PUT") {
      if (!headers["content-length"]) return answer(411);
      return answer(200, void objects.set(url, await buffer(request)));
    }
    if (!objects.has(url)) return answer(404);
    const [start, end] = headers.range?.match(/\d+/g)?.map(Number) ?? [];
    return headers.range ? answer(206, objects.get(url).subarray(start, end + 1)) : answer(200, objects.get(url));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  afterAll(() => server.close().closeAllConnections());
  return `http://key:secret@127.0.0.1:${server.address().port}/waidkreis`;
}
