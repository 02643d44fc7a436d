import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLocalFile } from "../../hooks/media/use-local-file";
import { EmptyState } from "../common/empty-state";
import { Loaded } from "../common/loaded";
import { FileLoading } from "./file-loading";
import { PdfPages } from "./pdf-pages";
import { ZoomablePicture } from "./zoomable-picture";

/** Fills its parent with a PDF or a picture, which from then on reads without a connection. */
export function FileView({ of, label }: { of: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const read = useLocalFile(of, "full");
  const [unreadable, setUnreadable] = useState<string>();
  if (!read.data && !read.error) return <FileLoading progress={read.progress} />;
  if (unreadable === of)
    return <EmptyState icon="file-alert-outline" title={t("media.pdfFailed.title")} text={t("media.pdfFailed.text")} />;
  return (
    <Loaded read={read}>
      {({ uri, mimeType }) =>
        mimeType === "application/pdf" ? (
          <PdfPages key={of} uri={uri} onFailure={() => setUnreadable(of)} />
        ) : (
          <ZoomablePicture key={of} of={of} label={label} />
        )
      }
    </Loaded>
  );
}
