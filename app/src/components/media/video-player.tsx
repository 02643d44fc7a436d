import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { notify } from "../../atoms/feedback-atoms";
import { PALETTES, RADIUS } from "../../constants/theme";
import { useVideoSource } from "../../hooks/media/use-video-source";
import { useScreenFocused } from "../../hooks/routing/use-screen-focused";
import { Touchable } from "../common/touchable";
import { Picture } from "./picture";
import { PlayMark } from "./play-mark";

function Playback({ of, onFailure }: { of: string; onFailure(): void }): ReactNode {
  const player = useVideoPlayer(useVideoSource(of));
  const focused = useScreenFocused();
  useEventListener(player, "statusChange", ({ status }) => status === "error" && onFailure());
  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (!focused) player.pause();
  }, [focused, player]);
  return (
    <VideoView
      player={player}
      contentFit="contain"
      playsInline
      fullscreenOptions={{ enable: true }}
      style={styles.fill}
    />
  );
}

/** Shows the poster, and loads nothing of the video until that is tapped. */
export function VideoPlayer({ of }: { of: string }): ReactNode {
  const { t } = useTranslation();
  const [started, setStarted] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(16 / 9);

  function fail(): void {
    setStarted(false);
    notify(t("media.videoFailed"), { failed: true });
  }

  return (
    <View style={[styles.stage, { aspectRatio }]}>
      {started ? (
        <Playback of={of} onFailure={fail} />
      ) : (
        <Touchable aria-label={t("media.play")} onPress={() => setStarted(true)} style={styles.fill}>
          <Picture
            of={of}
            fit="contain"
            style={styles.fill}
            onLoad={({ width, height }) => setAspectRatio(Math.max(1, width / height))}
          />
          <PlayMark />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    width: "100%",
    maxHeight: 440,
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: PALETTES.dark.card,
  },
  fill: { position: "absolute", width: "100%", height: "100%" },
});
