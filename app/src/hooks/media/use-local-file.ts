import type { MediaSize } from "@waidkreis/contracts/schemas/media";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { isRefusal } from "../../api/api-error";
import { onlineAtom } from "../../atoms/connection-atoms";
import type { Attachment, KeptFile } from "../../services/attachment";
import { openKeptFile } from "../../services/kept-files";
import { mediaCopy, openedCopy, type LocalFile } from "../../services/media-copies";
import type { Read } from "../data/use-read";

const RETRY_MS = 20_000;

/** A file on the server by its key, or an attachment, which may still be on the device only. */
export type Shown = string | Attachment;

interface LocalRead extends Pick<Read<LocalFile>, "data" | "error" | "refetch"> {
  /** From 0 to 1, once a whole file is arriving. */
  progress?: number;
}

function keptFileOf(shown: Shown): KeptFile | undefined {
  if (typeof shown === "string") return undefined;
  return shown.kind === "video" ? shown.poster : shown.file;
}

/** A picture, a PDF or a video's poster as a file on the device, fetched if need be. */
export function useLocalFile(shown: Shown, size: MediaSize): LocalRead {
  const { key, file, preparing } = typeof shown === "string" ? ({ key: shown } as Attachment) : shown;
  const id = [key, size, file?.storedAs].join();
  const online = useAtomValue(onlineAtom);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Partial<LocalRead> & { id: string }>();

  const load = useEffectEvent(async (onProgress: (progress: number) => void) => {
    const kept = keptFileOf(shown);
    if (file || preparing) return kept && openKeptFile(kept);
    return mediaCopy(key, size, size === "full" ? onProgress : undefined);
  });

  useEffect(() => {
    let current = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const report = (news: Partial<LocalRead>): void => void (current && setState({ ...news, id }));
    load((progress) => report({ progress })).then(
      (data) => report({ data }),
      (error: Error) => {
        report({ error });
        if (current && !isRefusal(error)) retry = setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
      },
    );
    return () => {
      current = false;
      clearTimeout(retry);
    };
  }, [id, online, attempt]);

  async function refetch(): Promise<void> {
    setState(undefined);
    setAttempt(attempt + 1);
  }

  // A recycled row still has the state of the file that it showed before.
  const { data = openedCopy(key, size), error = null, progress } = state?.id === id ? state : {};
  return { data, error, progress, refetch };
}
