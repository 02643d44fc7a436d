import type { ReactNode } from "react";
import { Linking } from "react-native";
import Pdf from "react-native-pdf";
import { notifyFailure } from "../../atoms/feedback-atoms";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { MAX_ZOOM } from "../../utils/picture-zoom";

export interface PdfPagesProps {
  /** A file on the device. */
  uri: string;
  onFailure(): void;
}

function openLink(url: string): void {
  if (/^(https?|mailto|tel):/i.test(url)) Linking.openURL(url).catch(notifyFailure);
}

export function PdfPages({ uri, onFailure }: PdfPagesProps): ReactNode {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      maxScale={MAX_ZOOM}
      spacing={SPACE.sm}
      onPressLink={openLink}
      onError={onFailure}
      style={{ flex: 1, backgroundColor: colors.field }}
    />
  );
}
