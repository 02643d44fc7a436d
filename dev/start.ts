import proxy from "@fastify/http-proxy";
import staticFiles from "@fastify/static";
import { anyGroupExists } from "@waidkreis/backend/src/infrastructure/repositories/group-repository";
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { userInfo } from "node:os";
import { dirname } from "node:path";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { seedDemo } from "./demo/seed";
import { databaseUrl, ensureDatabase } from "./server/databases";
import { serveMailbox } from "./server/mailbox-pages";
import { createStage } from "./server/stage";

const { resolve } = createRequire(import.meta.url);
const PORT = process.env.PORT || "3000";
const METRO_PORT = process.env.METRO_PORT || "8081";
const address = process.env.PUBLIC_URL || `http://localhost:${PORT}`;
const metroAddress = `http://localhost:${METRO_PORT}`;

await ensureDatabase(databaseUrl()).catch(({ code = "", message }: Error & { code?: string }) => {
  const remedy = /^(28|42501)/.test(code)
    ? `Create a role with "sudo -u postgres createuser --createdb ${userInfo().username}"`
    : "Start your PostgreSQL server";
  console.error(
    `PostgreSQL cannot be used: ${message || code}.\n${remedy}, or set DATABASE_URL to postgres://user:password@host/waidkreis_dev.`,
  );
  process.exit(1);
});

const stage = await createStage({
  MEDIA_DIR: "data/dev-media",
  ...process.env,
  PORT,
  PUBLIC_URL: address,
  DATABASE_URL: databaseUrl(),
});
const { app, context, mailbox } = stage;
serveMailbox(stage);
// The production build holds a copy of these files.
await app.register(staticFiles, { prefix: "/assets/pdfjs/", root: dirname(resolve("pdfjs-dist/package.json")) });
// One origin for app and API, as in production.
await app.register(proxy, { upstream: metroAddress, websocket: true });
await app.listen({ port: context.settings.PORT, host: context.settings.HOST });

const reach = context.settings.HOST === "127.0.0.1" ? "--localhost" : "--lan";
const metro = spawn(process.execPath, [resolve("expo/bin/cli"), "start", "--dev-client", reach, "--port", METRO_PORT], {
  cwd: fileURLToPath(new URL(".", import.meta.url)),
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_PUBLIC_SERVER_URL: context.settings.PUBLIC_URL,
  },
  stdio: ["ignore", "inherit", "inherit"],
});
metro.on("exit", (code) => process.exit(code ?? 0));
process.on("exit", () => metro.kill());
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

if (!(await anyGroupExists(context.db))) {
  console.log("Making the demo group …");
  await seedDemo(stage);
  mailbox.mails.length = 0;
}

while (!(await fetch(`${metroAddress}/status`).catch(() => undefined))) await setTimeout(250);
console.log(`\nWaidkreis: ${address}\nMailbox:   ${address}/dev/mailbox\nCtrl-C stops it.\n`);
