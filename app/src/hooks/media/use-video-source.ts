import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import type { VideoSource } from "expo-video";
import { useMemo } from "react";
import { requestTarget } from "../../api/client";

/** Videos stream from the server. A phone sends the bearer header, a browser its cookie. */
export function useVideoSource(key: string): VideoSource {
  return useMemo(() => requestTarget(mediaRoutes.read, { params: { key } }), [key]);
}
