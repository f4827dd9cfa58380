import { useScrollToTop } from "@react-navigation/native";
import { memo, useCallback } from "react";
import { View } from "react-native";
import { useScrollReset } from "../../hooks/useScrollReset";
import { buildLibraryRows } from "../../presentation/libraryRows";
import { useDateFormat, useToday } from "../../stores/clockStore";
import ScreenList from "../screen/ScreenList";
import LibraryEmptyState from "./LibraryEmptyState";
import LibraryRow from "./LibraryRow";
import LibraryToolbar from "./LibraryToolbar";

/** Shows a `searchLibrary` page. A keystroke renders it only once its results have arrived. */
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
          <LibraryToolbar
            isSearching={filter.query !== ""}
            hasResults={rows.length > 0}
            isRanked={Boolean(page.approximation?.isPartial)}
            tag={filter.tag}
            sortOrder={filter.sortOrder}
            onChangeFilter={onChangeFilter}
          />
        </View>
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
