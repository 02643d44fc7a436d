import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import rootManifest from "../../../package.json" with { type: "json" };

const REPOSITORY_ROOT = new URL("../../..", import.meta.url);
const NODE_ARGUMENTS = rootManifest.scripts.start.split(" ").slice(1);

/** The built backend as `npm start` runs it, on a free loopback port. If it does not start, this rejects with its output. */
export async function startProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...settings },
  });
  const closed = once(child, "close");
  const orphaned = () => child.kill("SIGKILL");
  process.once("exit", orphaned);
  void closed.then(() => process.off("exit", orphaned));

  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    void closed.then(() => reject(new Error(output)));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const address = /listening at (http[^"]+)/.exec(chunk)?.[1];
        if (address) resolve(address);
      });
    }
  });

  return {
    url,
    megabytes: () => Math.round(Number(execFileSync("ps", ["-o", "rss=", "-p", String(child.pid)])) / 1024),
    log: () => output,
    /** Yields the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
