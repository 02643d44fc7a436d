import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: "src/main.ts",
    "import-worker": "src/import-worker.ts",
    "pdf-worker": "src/infrastructure/pdf/pdf-worker.js",
  },
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // The contracts are plain source, so they are compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@waidkreis/")),
});
