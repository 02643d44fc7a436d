import { useEvent } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { PALETTES, SPACE } from "../../../constants/theme";
import { useVideoSource } from "../../../hooks/media/use-video-source";
import { Button } from "../../common/button";
import { Column } from "../../common/layout";
import { Note } from "../../common/status";
import { Picture } from "../../media/picture";
import { PlayMark } from "../../media/play-mark";

interface Props {
  videoId: string;
  /** An inactive clip only loads. */
  active: boolean;
  muted: boolean;
}

function prepare(player: VideoPlayer, muted: boolean): void {
  player.loop = true;
  player.muted = muted;
}

export function ReelClip(props: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return <Playback key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

function Playback({ videoId, active, muted, onRetry }: Props & { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(useVideoSource(videoId));
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const [hasFrame, setHasFrame] = useState(false);
  const ready = status === "readyToPlay";

  useEffect(() => prepare(player, muted), [player, muted]);
  useEffect(() => {
    // A browser throws if a clip is paused while its start is still pending, so only a ready one is started.
    if (!active) player.pause();
    else if (ready) player.play();
  }, [player, active, ready]);

  return (
    <>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        surfaceType="textureView"
        playsInline
        onFirstFrameRender={() => setHasFrame(true)}
        style={styles.fill}
      />
      {!hasFrame && <Picture of={videoId} fit="contain" style={styles.fill} />}
      {active && (
        <Column justify="center" style={[styles.fill, styles.overlay]}>
          {ready && (
            <Pressable
              role="button"
              aria-label={t(isPlaying ? "board.reels.pause" : "media.play")}
              onPress={() => (isPlaying ? player.pause() : player.play())}
              style={StyleSheet.absoluteFill}
            >
              {!isPlaying && <PlayMark />}
            </Pressable>
          )}
          {status === "error" ? (
            <Note icon="cloud-off-outline" text={t("media.videoFailed")}>
              <Button label={t("common.retry")} onPress={onRetry} />
            </Note>
          ) : (
            !ready && <ActivityIndicator aria-label={t("common.loading")} size="large" color={PALETTES.dark.white} />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", width: "100%", height: "100%" },
  overlay: { padding: SPACE.xl },
});
