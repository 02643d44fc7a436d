import { readdir, readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

// Compressed once here, so the server only has to pick the right file.
const names = (await readdir("dist", { recursive: true })).filter((name) => /\.(m?js|css|ttf)$/.test(name));
await Promise.all(
  names.map(async (name) => {
    const content = await readFile(`dist/${name}`);
    await writeFile(`dist/${name}.br`, await promisify(brotliCompress)(content));
    await writeFile(`dist/${name}.gz`, await promisify(gzip)(content));
  }),
);
