import type { AnswerOf, Route } from "@waidkreis/contracts/routes/route";
import { useState } from "react";
import { describeError } from "../../i18n/describe";
import { pickFileToSend, sendFile } from "../media/send-file";

/** A picked file is on its way, has been read, or was refused. */
interface PickedFile<Preview> {
  fileName?: string;
  progress?: number;
  preview?: Preview;
  failure?: string;
}

export function useFilePreview<R extends Route>(route: R): PickedFile<AnswerOf<R>> & { pick(): Promise<void> } {
  const [picked, setPicked] = useState<PickedFile<AnswerOf<R>>>({});

  // A last report of progress can arrive after the answer.
  const advance = (progress: number): void =>
    setPicked((before) => (before.progress === undefined ? before : { ...before, progress }));

  async function pick(): Promise<void> {
    const file = await pickFileToSend();
    if (!file) return;
    const fileName = file.name;
    setPicked({ fileName, progress: 0 });
    await sendFile(route, file, advance).then(
      (preview) => setPicked({ fileName, preview }),
      (error: unknown) => setPicked({ fileName, failure: describeError(error) }),
    );
  }

  return { ...picked, pick };
}
