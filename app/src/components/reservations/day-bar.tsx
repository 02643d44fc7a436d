import { freeSitsOn, type Sit } from "@waidkreis/contracts/rules/sits";
import { sunOn } from "@waidkreis/contracts/rules/sky";
import { canReserve, clipped, isRunning, lengthOf } from "@waidkreis/contracts/rules/slots";
import { daySpan, instantAt, millis, type Moment, type Span } from "@waidkreis/contracts/rules/time";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, SPACE, TARGET, TYPE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { IconButton } from "../common/icon-button";

interface Props {
  stand: Facility;
  day: string;
  /** The stand's reservations that touch the day. */
  taken: Span[];
  now: number;
}

const MARKED_HOURS = ["03", "06", "09", "12", "15", "18", "21"];

/** A stand's day from midnight to midnight: daylight, what is taken, and a button on each free morning and evening. */
export function DayBar({ stand, day, taken, now }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { open } = useNavigate();
  const { span, timeZone } = useFormat();
  const whole = daySpan(day, timeZone);
  const { dawn, dusk } = sunOn(day, stand, timeZone);
  const free = canReserve(stand) ? freeSitsOn(day, { place: stand, timeZone, now }, taken) : [];

  const share = (length: number): `${number}%` => `${(100 * length) / lengthOf(whole)}%`;
  const at = (moment: Moment): Pick<ViewStyle, "left"> => ({ left: share(millis(moment) - millis(whole.start)) });
  const middleOf = (sit: Sit): ViewStyle => at(millis(sit.start) + lengthOf(sit) / 2);
  function across(part: Span): ViewStyle {
    const shown = clipped(part, whole);
    return { ...at(shown.start), width: share(lengthOf(shown)) };
  }

  return (
    <View>
      <View style={[styles.bar, { backgroundColor: colors.page }]}>
        {dawn && dusk && (
          <View style={[styles.band, across({ start: dawn, end: dusk }), { backgroundColor: colors.warningSoft }]} />
        )}
        {free.map((sit) => (
          <View
            key={sit.name}
            style={[
              styles.block,
              styles.free,
              across(sit),
              { borderColor: colors.primary, backgroundColor: colors.card },
            ]}
          />
        ))}
        {taken.map((held) => (
          <View
            key={held.start}
            style={[styles.block, across(held), { borderColor: colors.card, backgroundColor: colors.attention }]}
          >
            <Icon name="account" color="onPrimary" size={18} />
          </View>
        ))}
        {isRunning(whole, now) && <View style={[styles.band, styles.now, at(now), { backgroundColor: colors.ink }]} />}
        {free.map((sit) => (
          <IconButton
            key={sit.name}
            icon="plus"
            color="primary"
            label={t("reservations.reserveSlot", { stand: stand.name, when: span(sit) })}
            onPress={() => open("Reserve", { facilityId: stand.id, day, sit: sit.name })}
            style={[styles.centred, middleOf(sit)]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.scale}>
        {MARKED_HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="tiny"
            color="muted"
            allowFontScaling={false}
            center
            style={[styles.centred, at(instantAt(day, `${hour}:00`, timeZone))]}
          >
            {Number(hour)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TARGET, borderRadius: RADIUS, overflow: "hidden" },
  band: { position: "absolute", top: 0, bottom: 0 },
  now: { width: 2, marginLeft: -1 },
  block: {
    position: "absolute",
    top: SPACE.sm,
    bottom: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  free: { borderStyle: "dashed" },
  centred: { position: "absolute", width: TARGET, marginLeft: -TARGET / 2 },
  scale: { height: TYPE.tiny.lineHeight, marginTop: SPACE.xs },
});
