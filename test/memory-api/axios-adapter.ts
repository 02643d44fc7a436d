import type { Route } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from "axios";
import { createHash } from "node:crypto";
import { URL } from "node:url";
import { HttpError } from "./http-error";
import type { MemoryApi } from "./memory-api";
import type { FileContent } from "./route-handler";

type HttpResponse = Pick<AxiosResponse, "status" | "headers" | "data">;

/** React Native's `FormData` describes a file by its URI. */
interface NativeFormData {
  getParts(): { fieldName: string; uri?: string; name?: string; type?: string }[];
}

interface AdapterOptions {
  readFile(uri: string): Uint8Array;
  isOnline(): boolean;
}

const countParams = ({ path }: Route): number => path.split(":").length - 1;

// Static segments take precedence over parameters, as in "/board/sightings" and "/board/:id".
const routePatterns = [...routeTable]
  .sort((left, right) => countParams(left) - countParams(right))
  .map((route) => ({ route, pattern: new RegExp(`^/api${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`) }));

function matchRoute(method: string, pathname: string): { route: Route; params: Record<string, string> } {
  for (const { route, pattern } of routePatterns) {
    const match = route.method === method ? pattern.exec(decodeURIComponent(pathname)) : null;
    if (match) return { route, params: { ...match.groups } };
  }
  throw new Error(`No route matches ${method} ${pathname}.`);
}

function readUpload(form: NativeFormData, { readFile }: AdapterOptions): FileContent {
  const { uri, name, type } = form.getParts().find(({ fieldName }) => fieldName === "file") ?? {};
  if (!uri || !name || !type) throw new Error('The multipart field "file" requires uri, name and type.');
  return { contentType: type, bytes: readFile(uri) };
}

function handleHttpRequest(api: MemoryApi, config: InternalAxiosRequestConfig, options: AdapterOptions): HttpResponse {
  const url = new URL(String(config.url));
  if (url.origin !== api.serverUrl) throw new Error(`Expected origin ${api.serverUrl}, received ${url.origin}.`);
  const { route, params } = matchRoute(String(config.method).toUpperCase(), url.pathname);
  const sessionToken = String(config.headers.get("Authorization")).replace("Bearer ", "");
  const user = api.database.users.find(api.database.userIdsBySessionToken.get(sessionToken));

  const result = api.callRoute(user, route, {
    params,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === "string" ? JSON.parse(config.data) : undefined,
    file: route.upload ? readUpload(config.data, options) : undefined,
  });

  if (route.serves) {
    const { contentType, bytes } = result as FileContent;
    return { status: 200, headers: { "content-type": contentType }, data: Uint8Array.from(bytes).buffer };
  }
  const json = JSON.stringify(result);
  const etag = `"${createHash("sha1").update(json).digest("hex")}"`;
  const isUnchanged = config.headers.get("If-None-Match") === etag;
  return { status: isUnchanged ? 304 : 200, headers: { etag }, data: isUnchanged ? "" : json };
}

function toErrorResponse({ status, body }: HttpError, { responseType }: InternalAxiosRequestConfig): HttpResponse {
  const json = JSON.stringify(body);
  const data = responseType === "arraybuffer" ? Uint8Array.from(Buffer.from(json)).buffer : json;
  return { status, headers: {}, data };
}

/** Creates the `httpAdapter` for `createApp`. */
export function createAxiosAdapter(api: MemoryApi, options: AdapterOptions): AxiosAdapter {
  return async (config) => {
    if (!options.isOnline()) throw new Error("Network Error");
    try {
      return { ...handleHttpRequest(api, config, options), statusText: "", config };
    } catch (error) {
      if (error instanceof HttpError) return { ...toErrorResponse(error, config), statusText: "", config };
      // The app treats every rejection as a lost connection, which would hide this error from the test.
      console.error(error);
      throw error;
    }
  };
}
