import type { PDFPageProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLUMN, SPACE, TARGET } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { readPdfPages } from "../../services/pdf-reader.web";
import { MAX_ZOOM } from "../../utils/picture-zoom";
import { FileLoading } from "./file-loading";
import type { PdfPagesProps } from "./pdf-pages";
import { ZoomButtons } from "./zoom-buttons";

/** Safari draws nothing on a canvas above 16 megapixels. */
const MOST_PIXELS = 12_000_000;

/** Only a page near the visible part has its pixels, so a long document needs little memory. */
function Page({ page, total, width }: { page: PDFPageProxy; total: number; width: number }): ReactNode {
  const { t } = useTranslation();
  const canvas = useRef<HTMLCanvasElement>(null);
  const [near, setNear] = useState(false);
  const [text, setText] = useState("");
  const paper = page.getViewport({ scale: 1 });
  const sharpScale = (width * Math.max(2, devicePixelRatio)) / paper.width;
  const scale = Math.min(sharpScale, Math.sqrt(MOST_PIXELS / (paper.width * paper.height)));

  useEffect(() => {
    if (!canvas.current) return;
    const around = { root: canvas.current.parentElement, rootMargin: "100%" };
    const observer = new IntersectionObserver((entries) => setNear(Boolean(entries.at(-1)?.isIntersecting)), around);
    observer.observe(canvas.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!canvas.current) return;
    const viewport = page.getViewport({ scale });
    Object.assign(canvas.current, near ? { width: viewport.width, height: viewport.height } : { width: 1, height: 1 });
    if (!near) return;
    const drawing = page.render({ canvas: canvas.current, viewport });
    drawing.promise
      .then(() => page.getTextContent())
      .then(({ items }) => setText(items.map((item) => ("str" in item ? item.str : "")).join(" ")))
      // Cancelling rejects, and a page that is broken leaves the others readable.
      .catch(() => undefined);
    return () => drawing.cancel();
  }, [page, near, scale]);

  return (
    <canvas
      ref={canvas}
      role="group"
      aria-label={t("media.pageOf", { number: page.pageNumber, total })}
      style={{ ...PAGE, width, height: (width * paper.height) / paper.width }}
    >
      {text}
    </canvas>
  );
}

export function PdfPages({ uri, onFailure }: PdfPagesProps): ReactNode {
  const colors = useColors();
  const [pages, setPages] = useState<PDFPageProxy[]>();
  const [room, setRoom] = useState(0);
  const [zoom, setZoom] = useState(1);
  const scroller = useRef<HTMLDivElement>(null);
  const readingAt = useRef({ x: 0, y: 0 });
  const fail = useEffectEvent(onFailure);
  const width = Math.min(room - 2 * SPACE.sm, COLUMN.column) * zoom;

  useEffect(() => {
    const reading = new AbortController();
    readPdfPages(uri, reading.signal).then(setPages, () => reading.signal.aborted || fail());
    return () => reading.abort();
  }, [uri]);

  // What stood in the top left corner stays there, so zooming does not lose the line.
  useLayoutEffect(() => {
    scroller.current?.scrollTo(readingAt.current.x * zoom, readingAt.current.y * zoom);
  }, [zoom]);

  function zoomBy(factor: number): void {
    const { scrollLeft = 0, scrollTop = 0 } = scroller.current ?? {};
    readingAt.current = { x: scrollLeft / zoom, y: scrollTop / zoom };
    setZoom(Math.min(MAX_ZOOM, Math.max(1, zoom * factor)));
  }

  if (!pages) return <FileLoading />;
  return (
    <View
      style={{ flex: 1, backgroundColor: colors.field }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <div ref={scroller} role="document" tabIndex={0} style={SCROLLER}>
        {room > 0 && pages.map((page) => <Page key={page.pageNumber} page={page} total={pages.length} width={width} />)}
      </div>
      <ZoomButtons onZoom={zoomBy} />
    </View>
  );
}

const SCROLLER = { position: "absolute", inset: 0, overflow: "auto", paddingBottom: TARGET + SPACE.xl } as const;
const PAGE = { display: "block", margin: `${SPACE.sm}px auto`, background: "white" } as const;
