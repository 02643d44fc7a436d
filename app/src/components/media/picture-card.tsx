import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { useDesk } from "../../hooks/common/use-desk";
import { Card } from "../common/card";
import { Column } from "../common/layout";

interface Props {
  /** Must have `flex: 1` to fill its frame. If it is falsy, the card holds only its children. */
  picture: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A feed card whose picture is above the text on phones, and beside it on wide windows. */
export function PictureCard({ picture, onPress, children }: Props): ReactNode {
  const isWide = useDesk();
  return (
    <Card gap="none" padding="none" style={isWide && styles.horizontal} onPress={onPress}>
      {picture ? <View style={isWide ? styles.pictureBeside : styles.pictureAbove}>{picture}</View> : null}
      <Column gap="xs" grow={isWide} style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: "row" },
  pictureAbove: { width: "100%", aspectRatio: 2 },
  pictureBeside: { width: "42%", minHeight: 176 },
  content: { padding: SPACE.lg },
});
