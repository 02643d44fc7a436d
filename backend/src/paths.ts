import { fileURLToPath } from "node:url";

// This file and the built bundle both lie one folder below the backend's root.
function fromBackend(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const MIGRATIONS_DIR = fromBackend("migrations");
export const WEB_BUILD_DIR = fromBackend("../app/dist");
export const LEGAL_TEMPLATES_DIR = fromBackend("../legal");
