import { urlOf, type AnswerOf, type InputOf, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { errorBody } from "@waidkreis/contracts/schemas/common";
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ApiError, type ErrorCode } from "./api-error";

interface ApiSetup {
  serverUrl: string;
  adapter?: AxiosAdapter;
  token(): string | undefined;
  onReachable(reachable: boolean): void;
  onUnauthorized(token: string, code: ErrorCode): void;
}

export interface RequestOptions extends Omit<AxiosRequestConfig, "headers"> {
  /** Sends as this session rather than as whoever is signed in by then. */
  token?: string;
  headers?: Record<string, string>;
}

export interface TransferOptions {
  token?: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

const TIMEOUT_MS = LIMITS.timeoutSeconds * 1000;
/** After the last byte the server still has to check and rewrite a video. */
const PROCESSING_MS = 120_000;

let setup: ApiSetup;

export function configureApi(next: ApiSetup): void {
  setup = next;
}

export function getSessionToken(): string | undefined {
  return setup.token();
}

/** Address and headers for a loader that fetches by itself, such as a picture or a download. */
export function requestTarget(
  route: Route,
  input?: RouteInput,
  token = setup.token(),
): { uri: string; headers: Record<string, string> } {
  return {
    uri: `${setup.serverUrl}/api${urlOf(route, input)}`,
    headers: token && route.access !== "public" ? { Authorization: `Bearer ${token}` } : {},
  };
}

/** An answer that is not in our format comes from a proxy or a hotspot's portal, and so is no answer. */
function errorOf({ status, data }: Pick<AxiosResponse, "status" | "data">): ApiError {
  const body = errorBody.safeParse(data).data;
  return new ApiError(body ? { ...body, status, code: body.code as ErrorCode } : { status: 0, code: "noConnection" });
}

export async function request(
  route: Route,
  input: RouteInput = {},
  options: RequestOptions = {},
): Promise<AxiosResponse> {
  const { token = setup.token(), ...config } = options;
  const { uri, headers } = requestTarget(route, input, token);
  const response = await axios
    .request({
      url: uri,
      method: route.method,
      data: input.body ?? (route.method === "POST" ? {} : undefined),
      timeout: TIMEOUT_MS,
      adapter: setup.adapter,
      validateStatus: null,
      ...config,
      headers: { ...headers, ...config.headers },
    })
    .catch(() => undefined);

  const { status = 0, data } = response ?? {};
  if (response && (status === 304 || (status === 200 && (!route.response || typeof data === "object")))) {
    setup.onReachable(true);
    return response;
  }
  const error = errorOf({ status, data });
  if (!config.signal?.aborted) setup.onReachable(error.status !== 0);
  if (error.status === 401 && token && route.access !== "public") setup.onUnauthorized(token, error.code);
  throw error;
}

export async function callApi<R extends Route>(
  route: R,
  input?: InputOf<R>,
  options?: RequestOptions,
): Promise<AnswerOf<R>> {
  return (await request(route, input as RouteInput, options)).data;
}

/** A request that may take as long as it needs, provided that bytes keep moving. */
export async function transfer(
  route: Route,
  input: RouteInput,
  config: RequestOptions,
  { token, signal, onProgress }: TransferOptions = {},
): Promise<AxiosResponse> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, TIMEOUT_MS);
  function progressed({ progress = 0 }: { progress?: number }): void {
    clearTimeout(stall);
    stall = setTimeout(abort, progress < 1 ? TIMEOUT_MS : PROCESSING_MS);
    onProgress?.(progress);
  }
  signal?.addEventListener("abort", abort);
  try {
    const listener = route.upload ? { onUploadProgress: progressed } : { onDownloadProgress: progressed };
    return await request(route, input, { ...config, ...listener, token, timeout: 0, signal: controller.signal });
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener("abort", abort);
  }
}

export async function upload<R extends Route>(
  route: R,
  input: RouteInput,
  form: FormData,
  options?: TransferOptions,
): Promise<AnswerOf<R>> {
  return (
    await transfer(route, { ...input, body: form }, { headers: { "Content-Type": "multipart/form-data" } }, options)
  ).data;
}
