import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Accepted } from "@waidkreis/contracts/rules/media";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { notifyFailure } from "../../atoms/feedback-atoms";
import { describeError } from "../../i18n/describe";
import type { Attachment } from "../../services/attachment";
import type { PickedFile } from "../../services/picking/picked-file";
import { kindOfPicked, prepareFile } from "../../services/picking/prepare-file";
import { pickFrom, takePendingFiles, type Source } from "../../services/picking/sources";
import { useFormBackup } from "../form/use-form-backup";

interface Options {
  fieldName: string;
  value: Attachment[];
  onChange(value: Attachment[]): void;
  accept: Accepted;
  max: number;
}

interface Attachments {
  /** Settles once the files are picked. They are then in the list, and are prepared one after the other. */
  add(source: Source): Promise<void>;
  remove(key: string): void;
  /** From 0 to 1, while a video is being compressed. */
  progress: number | undefined;
  /** Why files of the last pick were left out. */
  problems: string[];
}

export function useAttachments({ fieldName, value, onChange, accept, max }: Options): Attachments {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number>();
  const [problems, setProblems] = useState<string[]>([]);
  const [running] = useState(() => new Map<string, AbortController>());
  const latest = useRef(value);
  const preparedAttachments = value.filter(({ preparing }) => !preparing);
  const { wasInterrupted, runWithBackup } = useFormBackup(fieldName, preparedAttachments);

  useEffect(() => {
    latest.current = value;
  }, [value]);
  useEffect(() => () => running.forEach((work) => work.abort()), [running]);

  function change(next: Attachment[]): void {
    latest.current = next;
    onChange(next);
  }

  function remove(key: string): void {
    running.get(key)?.abort();
    change(latest.current.filter((attachment) => attachment.key !== key));
  }

  /** Gives the file its tile at once, and returns the work that is left. */
  function enlist(picked: PickedFile): () => Promise<void> {
    const entry = { key: randomUUID(), kind: kindOfPicked(picked), name: picked.name.slice(-LIMITS.titleLength) };
    const work = new AbortController();
    const { signal } = work;
    running.set(entry.key, work);
    change([...latest.current, { ...entry, preparing: true }]);

    return async () => {
      if (signal.aborted) return;
      try {
        const files = await prepareFile(picked, accept, { signal, onProgress: setProgress }).finally(() => {
          running.delete(entry.key);
          setProgress(undefined);
        });
        if (!signal.aborted)
          change(latest.current.map((other) => (other.key === entry.key ? { ...entry, ...files } : other)));
      } catch (error) {
        remove(entry.key);
        setProblems((earlier) => [...earlier, t("media.leftOut", { name: entry.name, reason: describeError(error) })]);
      }
    };
  }

  function addPickedFiles(picked: PickedFile[]): void {
    const room = max - latest.current.length;
    setProblems(picked.length > room ? [t("media.tooMany", { count: picked.length - room, max })] : []);
    const jobs = picked.slice(0, room).map(enlist);
    void jobs.reduce((earlier, job) => earlier.then(job), Promise.resolve());
  }

  async function add(source: Source): Promise<void> {
    addPickedFiles(await runWithBackup(() => pickFrom(source, accept, max - latest.current.length)));
  }

  const addPendingFiles = useEffectEvent(() => takePendingFiles().then(addPickedFiles, notifyFailure));
  useEffect(() => {
    if (wasInterrupted) void addPendingFiles();
  }, [wasInterrupted]);

  return { add, remove, progress, problems };
}
