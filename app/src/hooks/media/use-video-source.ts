import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import type { VideoSource } from "expo-video";
import { useMemo } from "react";
import { requestTarget } from "../../api/client";
import type { Shown } from "./use-local-file";

/** Videos stream from the server. A phone sends the bearer header, a browser its cookie. */
export function useVideoSource(video: Shown): VideoSource {
  const key = typeof video === "string" ? video : video.key;
  return useMemo(() => requestTarget(mediaRoutes.read, { params: { key } }), [key]);
}
