import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { keysOf, type Attachment } from "../../services/attachment";
import { Icon } from "../common/icon";
import { Column, Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { Touchable } from "../common/touchable";
import { Picture } from "./picture";
import { VideoPlayer } from "./video-player";

function Photos({ keys }: { keys: string[] }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const colors = useColors();
  const [chosen, setChosen] = useState("");
  const current = keys.includes(chosen) ? chosen : keys[0];
  if (!current) return null;
  return (
    <>
      <Touchable aria-label={t("media.enlarge")} onPress={() => open("Photos", { id: current, keys: keys.join() })}>
        <Picture of={current} size="full" style={styles.photo} />
        <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
          <Icon name="arrow-expand" color="white" size={20} />
        </View>
      </Touchable>
      {keys.length > 1 && (
        <Row wrap gap="xs" role="radiogroup" aria-label={t("media.photos")}>
          {keys.map((key, index) => (
            <Touchable
              key={key}
              role="radio"
              aria-checked={key === current}
              aria-label={t("media.photoOf", { number: index + 1, total: keys.length })}
              onPress={() => setChosen(key)}
              style={[styles.choice, key === current && { borderColor: colors.primary }]}
            >
              <Picture of={key} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}

/** All files of a stored record: its photos, a player for each video, and a card for each PDF. */
export function Gallery({ attachments }: { attachments: Attachment[] }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const ofKind = (wanted: Attachment["kind"]): Attachment[] => attachments.filter(({ kind }) => kind === wanted);
  if (attachments.length === 0) return null;
  return (
    <Column gap="sm">
      <Photos keys={keysOf(ofKind("image"))} />
      {ofKind("video").map(({ key }) => (
        <VideoPlayer key={key} of={key} />
      ))}
      {ofKind("pdf").map(({ key, name }) => (
        <ListCard
          key={key}
          icon="file-pdf-box"
          title={name || t("media.kinds.pdf")}
          onPress={() => open("Pdf", { id: key, name })}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 16 / 10, borderRadius: RADIUS },
  hint: { position: "absolute", right: SPACE.sm, bottom: SPACE.sm, padding: SPACE.xs, borderRadius: RADIUS },
  choice: { borderWidth: 2, padding: 2, borderColor: "transparent" },
  thumbnail: { width: 60, height: 60, borderRadius: RADIUS / 2 },
});
