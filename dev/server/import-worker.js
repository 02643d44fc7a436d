// Runs the backend's import worker from its TypeScript source. A worker thread does not inherit the tsx loader.
import { register } from "tsx/esm/api";

register();
await import("@waidkreis/backend/src/import-worker");
