import { shiftDay } from "@waidkreis/contracts/rules/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { useFormat } from "../../hooks/common/use-format";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Row } from "./layout";
import { Touchable } from "./touchable";

interface Props {
  /** Such as "2027-04". */
  month: string;
  onMonth(month: string): void;
  selected?: string;
  onSelect(day: string): void;
  /** Words what is on that day. Such a day gets a dot. */
  noteOf?(day: string): string | undefined;
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** A month in weeks from Monday. */
export function MonthGrid({ month, onMonth, selected, onSelect, noteOf }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const today = format.today();
  const first = `${month}-01`;
  const firstMonday = shiftDay(first, -((new Date(first).getUTCDay() + 6) % 7));
  const mondays = WEEK.map((week) => shiftDay(firstMonday, week * 7)).filter((monday) => monday.slice(0, 7) <= month);

  function cell(day: string): ReactNode {
    if (!day.startsWith(month)) return <View key={day} style={styles.cell} />;
    const note = noteOf?.(day);
    const chosen = day === selected;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={chosen}
        aria-label={[format.dayAs(day, { weekday: "long", day: "numeric", month: "long", year: "numeric" }), note]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onSelect(day)}
        style={[
          styles.cell,
          day === today && { backgroundColor: colors.primarySoft },
          chosen && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={note || chosen ? "strong" : "body"}
          color={chosen ? "onPrimary" : "ink"}
          maxFontSizeMultiplier={1.6}
        >
          {Number(day.slice(8))}
        </AppText>
        {note ? <View style={[styles.dot, { backgroundColor: chosen ? colors.onPrimary : colors.attention }]} /> : null}
      </Touchable>
    );
  }

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("common.previousMonth")}
          onPress={() => onMonth(shiftDay(first, -1).slice(0, 7))}
        />
        <AppText variant="heading" aria-live="polite" center grow>
          {format.dayAs(first, { month: "long", year: "numeric" })}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t("common.nextMonth")}
          onPress={() => onMonth(shiftDay(first, 31).slice(0, 7))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEK.map((weekday) => (
          <AppText key={weekday} variant="label" maxFontSizeMultiplier={1.2} center grow>
            {format.dayAs(shiftDay(firstMonday, weekday), { weekday: "short" }).slice(0, 2)}
          </AppText>
        ))}
      </Row>
      {mondays.map((monday) => (
        <Row key={monday} gap="none">
          {WEEK.map((weekday) => cell(shiftDay(monday, weekday)))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days share the width, so on the narrowest phones a day is a little under the usual target.
  cell: { flex: 1, minWidth: 0, alignItems: "center" },
  dot: { position: "absolute", bottom: 5, width: 7, height: 7, borderRadius: 4 },
});
