import { execFileSync } from "node:child_process";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

// Builds every production bundle with its source map, which lists each file that went in.
const root = fileURLToPath(new URL("../..", import.meta.url));
const exported = await mkdtemp(join(tmpdir(), "waidkreis-bundles-"));
const STAND_IN = /^(\/|(\.\.\/)+)(dev|test)\/|@waidkreis\/(dev|test)\//;

async function sourcesIn(folder: string): Promise<string[]> {
  const maps = (await readdir(folder)).filter((name) => name.endsWith(".map"));
  const sources = await Promise.all(
    maps.map(async (name): Promise<string[]> => JSON.parse(await readFile(join(folder, name), "utf8")).sources),
  );
  return sources.flat().map((source) => source.replace(root, "/"));
}

async function check(name: string, folder: string, entry: string): Promise<void> {
  const sources = await sourcesIn(folder);
  const standIns = sources.filter((source) => STAND_IN.test(source));
  if (!sources.includes(entry)) throw new Error(`The ${name} bundle does not list its entry ${entry}.`);
  if (standIns.length > 0) throw new Error(`The ${name} bundle holds ${standIns.join(", ")}.`);
  console.log(`${name}: ${sources.length} files, none from dev/ or test/`);
}

try {
  execFileSync("npm", ["run", "build", "-w", "backend"], { cwd: root, stdio: "inherit" });
  execFileSync("npx", ["expo", "export", "--source-maps", "--no-bytecode", "--output-dir", exported], {
    cwd: join(root, "app"),
    stdio: "inherit",
  });
  await check("backend", join(root, "backend/dist"), "../src/main.ts");
  for (const platform of ["android", "ios", "web"])
    await check(platform, join(exported, "_expo/static/js", platform), "/app/index.ts");
} finally {
  await rm(exported, { recursive: true });
}
