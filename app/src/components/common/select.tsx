import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { AppText } from "./app-text";
import type { ChoiceProps } from "./chips";
import { Dialog } from "./dialog";
import { Icon } from "./icon";
import { SearchInput } from "./input";
import { Toggle } from "./toggle";
import { Touchable } from "./touchable";

const SEARCH_FROM = 13;
const MOST_SHOWN = 100;

export function OptionsDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matches = options.filter((option) => matchesSearch(search, option.label, option.hint ?? ""));

  function choose(chosen: Value): unknown {
    onClose();
    return onChange(chosen);
  }

  return (
    <Dialog title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchInput label={t("common.search")} value={search} onChange={setSearch} />}
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, MOST_SHOWN).map((option, index) => (
          <Fragment key={String(option.value)}>
            {option.group !== matches[index - 1]?.group && (
              <AppText variant="label" style={styles.group}>
                {option.group}
              </AppText>
            )}
            <Toggle
              role="radio"
              label={option.label}
              hint={option.hint}
              value={option.value === value}
              onChange={() => choose(option.value)}
            />
          </Fragment>
        ))}
      </View>
      {matches.length === 0 && <AppText color="muted">{t("common.noMatches")}</AppText>}
      {matches.length > MOST_SHOWN && <AppText color="muted">{t("common.narrowSearch")}</AppText>}
    </Dialog>
  );
}

/** One of many, chosen from a list that opens. */
export function Select<Value>(props: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value === props.value)?.label;
  const shown = chosen ?? t("common.choose");
  return (
    <>
      <Touchable
        aria-label={`${props.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, { backgroundColor: colors.card, borderColor: colors.outline }]}
      >
        <AppText color={chosen ? "ink" : "muted"} grow>
          {shown}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {open && <OptionsDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  group: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
