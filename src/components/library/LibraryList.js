import { useScrollToTop } from "@react-navigation/native";
import { memo, useCallback } from "react";
import { View } from "react-native";
import { useScrollReset } from "../../hooks/useScrollReset";
import { buildLibraryRows } from "../../presentation/libraryRows";
import { useDateFormat, useToday } from "../../stores/clockStore";
import ScreenList from "../screen/ScreenList";
import LibraryEmptyState from "./LibraryEmptyState";
import LibraryListHeader from "./LibraryListHeader";
import LibraryRow from "./LibraryRow";
import RecentlyDeletedRow from "./RecentlyDeletedRow";

/** Shows a `readLibraryPage` page. A keystroke renders it only once its results have arrived. */
function LibraryList({ page, onLoadMore, onExpandSection, onChangeFilter }) {
  const { filter } = page;
  const today = useToday();
  const dateFormat = useDateFormat();
  const rows = buildLibraryRows(page, { today, dateFormat });
  const listRef = useScrollReset(filter);
  useScrollToTop(listRef);
  const renderRow = useCallback(
    (row) => <LibraryRow row={row} onExpandSection={onExpandSection} />,
    [onExpandSection],
  );

  return (
    <ScreenList
      ref={listRef}
      rows={rows}
      renderRow={renderRow}
      onEndReached={onLoadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <View testID={`results-for-${filter.query}`}>
          <LibraryListHeader canAsk={filter.query === "" && rows.length > 0} />
        </View>
      }
      ListFooterComponent={
        filter.query === "" && page.nextCursor === null
          ? RecentlyDeletedRow
          : null
      }
      ListEmptyComponent={
        <LibraryEmptyState
          filter={filter}
          onClearTag={() => onChangeFilter({ tag: null })}
        />
      }
    />
  );
}

export default memo(LibraryList);
