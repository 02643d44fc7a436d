import type { Route, RouteInput } from "@waidkreis/contracts/routes/route";
import { ApiError } from "./api-error";
import { transfer, type RequestOptions, type TransferOptions } from "./client";

const AS_BYTES: RequestOptions = {
  responseType: "arraybuffer",
  transformResponse: (bytes: ArrayBuffer, _, status) =>
    status === 200 ? bytes : JSON.parse(new TextDecoder().decode(bytes)),
};

/** Fetches the file that a route serves. */
export async function download(
  route: Route,
  input: RouteInput,
  options?: TransferOptions,
): Promise<{ bytes: ArrayBuffer; mimeType: string }> {
  const { data, headers } = await transfer(route, input, AS_BYTES, options);
  const [mimeType = ""] = String(headers["content-type"]).split(";");
  // No route serves a page, so this one is a hotspot's portal.
  if (mimeType === "text/html") throw new ApiError({ status: 0, code: "noConnection" });
  return { bytes: data, mimeType };
}
