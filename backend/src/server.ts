import compress from "@fastify/compress";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import fastify, { LogController, type FastifyInstance } from "fastify";
import { controllers } from "./api/controllers";
import { answerError } from "./api/error-handler";
import { logRequest } from "./api/request-log";
import { mountRoutes } from "./api/router";
import { serveWebApp } from "./api/web-app";
import type { Context } from "./core/context";
import { startJobs } from "./core/jobs";
import { openDatabase, ping } from "./infrastructure/database";
import { loggableError } from "./infrastructure/loggable-error";
import { migrateDatabase } from "./infrastructure/migrate";
import { unusable } from "./settings";

/** What an entry point makes and hands in. */
export interface ServerParts extends Pick<Context, "settings" | "mailer" | "files" | "importWorker"> {
  now?: Context["now"];
  /** The folder of the web app's build, if it is to be served. */
  webDir?: string;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
}

/** Migrates and starts the jobs. The caller listens; closing the app ends everything. */
export async function createServer({ webDir, now = () => new Date(), ...parts }: ServerParts): Promise<Server> {
  const { settings } = parts;
  const app = fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.TRUSTED_PROXIES,
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: settings.LOG_LEVEL, serializers: { err: loggableError } },
    frameworkErrors: answerError,
  });
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, (err) =>
    app.log.warn({ err }, "database connection lost"),
  );
  await ping(db).catch(unusable("DATABASE_URL"));
  await migrateDatabase(db);

  const context: Context = { ...parts, db, now, log: app.log };
  app.setErrorHandler(answerError);
  app.addHook("onResponse", logRequest);
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  await mountRoutes(app, context, controllers);
  await app.register((pages) => serveWebApp(pages, settings, webDir));

  const jobs = await startJobs(context);
  app.addHook("onClose", async () => {
    await jobs.stop();
    await db.$client.end();
  });
  return { app, context };
}
