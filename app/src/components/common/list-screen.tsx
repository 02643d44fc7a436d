import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { usePress } from "../../hooks/common/use-press";
import type { Read } from "../../hooks/data/use-read";
import { Button } from "./button";
import { Column } from "./layout";
import { ListCell } from "./list-cell";
import { Loaded } from "./loaded";
import { columnStyle, Screen, type ScreenProps } from "./screen";

interface Props<Item> extends Omit<ScreenProps, "fill" | "children"> {
  /** To filter, group or mix the rows, pass `{ ...read, data: rows }`. */
  read: Read<Item[]>;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem(item: Item): ReactNode;
  /** Tells rows of different build apart, so that like is recycled as like. */
  typeOf?(item: Item): string;
  header?: ReactNode;
  empty: ReactNode;
}

/** A screen that is one long list, with its skeleton, failure, empty state, paging and pull to refresh. */
export function ListScreen<Item extends { id: string }>({
  read,
  renderItem,
  typeOf,
  header,
  empty,
  ...screen
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const refresh = usePress(() => read.refetch());
  const column = columnStyle(screen.width);
  return (
    <Screen {...screen} fill>
      <FlashList
        CellRendererComponent={ListCell}
        data={read.data}
        keyExtractor={({ id }) => id}
        getItemType={typeOf}
        renderItem={({ item }) => <View style={[column, styles.row]}>{renderItem(item)}</View>}
        ListHeaderComponent={<Column style={[column, styles.top, Boolean(header) && styles.header]}>{header}</Column>}
        ListFooterComponent={
          <View style={[column, styles.bottom]}>
            <Loaded read={read}>{(items) => items.length === 0 && empty}</Loaded>
            {read.loadMore && <Button label={t("common.loadMore")} look="quiet" onPress={read.loadMore} />}
          </View>
        }
        onEndReached={read.loadMore}
        onEndReachedThreshold={1.5}
        onRefresh={refresh.press}
        refreshing={refresh.busy}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === "web" ? 0 : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: SPACE.md },
  header: { paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.sm },
  bottom: { paddingBottom: SPACE.lg },
});
