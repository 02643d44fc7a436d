import { writeFile } from "node:fs/promises";
import { openApiDocument } from "./src/api/openapi";

await writeFile("openapi.json", `${JSON.stringify(openApiDocument(), null, 1)}\n`);
