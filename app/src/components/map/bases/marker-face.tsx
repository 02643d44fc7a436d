import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { MARKER_SIZES } from "../../../constants/map-theme";
import { RADIUS, SPACE, TARGET } from "../../../constants/theme";
import { useColors } from "../../../hooks/common/use-colors";
import { useMapColors } from "../../../hooks/map/use-map-colors";
import type { MapPin, PinMark } from "../../../utils/map/scene";
import { AppText } from "../../common/app-text";
import { Icon } from "../../common/icon";

type Face = Omit<MapPin, "id" | "lat" | "lng">;

function Mark({ mark, style }: { mark: PinMark; style: ViewStyle }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.round, styles.mark, style, { backgroundColor: colors.card, borderColor: colors[mark.color] }]}>
      <Icon name={mark.icon} color={mark.color} size={14} />
    </View>
  );
}

function AreaName({ label, caption }: Face): ReactNode {
  const ink = { color: useMapColors().lettering };
  return (
    <View style={styles.name}>
      <AppText variant={caption ? "smallStrong" : "tiny"} center numberOfLines={2} allowFontScaling={false} style={ink}>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="tiny" color="muted" center allowFontScaling={false}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

function Town({ label }: Face): ReactNode {
  return (
    <View style={styles.target}>
      <Icon name="record-circle-outline" color="quiet" size={12} />
      <View style={[styles.captionRoom, styles.belowDot]}>
        <AppText variant="tiny" color="quiet" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

/** What a marker looks like, on every base and in lists. Its middle is its place. */
export function MarkerFace(face: Face): ReactNode {
  const { look = "disc", icon = "map-marker", text, color = "primary", caption, badge, warning, selected } = face;
  const colors = useColors();
  const { rim, own, ownHalo, lettering } = useMapColors();
  if (look === "name") return <AreaName {...face} />;
  if (look === "town") return <Town {...face} />;

  const fill = { disc: colors[color], handle: colors[color], cluster: lettering, position: own }[look];
  return (
    <View style={[styles.target, look === "position" && { backgroundColor: ownHalo }]}>
      {selected && (
        <View style={[styles.round, styles.ring, { borderColor: colors.attention, backgroundColor: rim }]} />
      )}
      <View style={[styles.round, styles[look], { backgroundColor: fill, borderColor: rim }]}>
        {text ? (
          <AppText variant={text.length > 2 ? "tiny" : "smallStrong"} color="onPrimary" allowFontScaling={false}>
            {text}
          </AppText>
        ) : (
          look === "disc" && <Icon name={icon} color="onPrimary" size={20} />
        )}
      </View>
      {warning && <Mark mark={warning} style={styles.left} />}
      {badge && <Mark mark={badge} style={styles.right} />}
      {caption ? (
        <View style={[styles.captionRoom, selected && styles.belowRing]}>
          <View style={[styles.caption, { backgroundColor: colors.panel }]}>
            <AppText variant="tiny" numberOfLines={1} allowFontScaling={false}>
              {caption}
            </AppText>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const square = (side: number): ViewStyle => ({ width: side, height: side });

const styles = StyleSheet.create({
  target: { ...square(TARGET), borderRadius: TARGET, alignItems: "center", justifyContent: "center" },
  round: { borderRadius: TARGET, borderWidth: 2, alignItems: "center", justifyContent: "center" },
  ring: { ...square(TARGET), position: "absolute", borderWidth: 3 },
  disc: square(MARKER_SIZES.disc),
  cluster: square(MARKER_SIZES.disc),
  handle: square(20),
  position: { ...square(20), borderWidth: 3 },
  mark: { ...square(21), position: "absolute", top: 0, borderWidth: 1.5 },
  left: { left: 0 },
  right: { right: 0 },
  captionRoom: {
    ...MARKER_SIZES.caption,
    position: "absolute",
    top: (TARGET + MARKER_SIZES.disc) / 2 + 2,
    left: (TARGET - MARKER_SIZES.caption.width) / 2,
    alignItems: "center",
    pointerEvents: "none",
  },
  belowDot: { top: TARGET / 2 + 6 },
  belowRing: { top: TARGET + 1 },
  caption: { borderRadius: RADIUS, maxWidth: "100%", paddingHorizontal: SPACE.xs, paddingVertical: 1 },
  name: { ...MARKER_SIZES.name, justifyContent: "center" },
});
