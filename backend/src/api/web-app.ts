import helmet from "@fastify/helmet";
import files from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { Refusal } from "../core/refusal";
import type { Settings } from "../settings";
import { serveAppLinks } from "./app-links";
import { pageHeaders } from "./content-policy";

const FINGERPRINTED = /[.-][\da-f]{32}[.@]/;

/** Serves the web build. Every screen has a URL, so any page that is not a file gets the app. */
export async function serveWebApp(app: FastifyInstance, settings: Settings, webDir: string | undefined): Promise<void> {
  await app.register(helmet, pageHeaders(settings));
  serveAppLinks(app, settings);
  if (webDir) {
    await app.register(files, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header(
          "cache-control",
          FINGERPRINTED.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === "GET" && !/^\/(api|assets|_expo|\.well-known)\//.test(request.url);
    if (!webDir || !isPage) throw new Refusal("notFound");
    return reply.sendFile("index.html");
  });
}
