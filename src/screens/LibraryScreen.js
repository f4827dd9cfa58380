import { useState } from "react";
import { View } from "react-native";
import QueryErrorBanner from "../components/common/QueryErrorBanner";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import EditTagSheet from "../components/library/EditTagSheet";
import LibraryEmptyState from "../components/library/LibraryEmptyState";
import LibraryRow from "../components/library/LibraryRow";
import LibraryToolbar from "../components/library/LibraryToolbar";
import SearchField from "../components/library/SearchField";
import SyncPausedLine from "../components/library/SyncPausedLine";
import TagFilter from "../components/library/TagFilter";
import { useLibraryResults } from "../hooks/useLibraryResults";
import { useScrollReset } from "../hooks/useScrollReset";
import { useTags } from "../hooks/useTags";
import { openSheet } from "../stores/sheetStore";

export default function LibraryScreen() {
  const [query, setQuery] = useState("");
  const [selectedTag, setSelectedTag] = useState(null);
  const [sortOrder, setSortOrder] = useState("newest");
  const tags = useTags();
  // A tag that its last note has lost no longer filters.
  const tag = tags.includes(selectedTag) ? selectedTag : null;
  const { rows, search, expandSection } = useLibraryResults({
    query,
    tag,
    sortOrder,
  });
  const shownFilter = search.page?.filter;
  const listRef = useScrollReset(shownFilter);
  const editTag = () =>
    openSheet(EditTagSheet, { tag, onReplaced: setSelectedTag });

  return (
    <Screen title="Library" isTab>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder="Search everything"
        hasScreenMargin
      />
      <TagFilter tags={tags} selectedTag={tag} onSelect={setSelectedTag} />
      <ScreenList
        ref={listRef}
        rows={rows}
        renderRow={(row) => (
          <LibraryRow row={row} onExpandSection={expandSection} />
        )}
        onEndReached={search.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <View testID={`results-for-${shownFilter?.query}`}>
            <SyncPausedLine />
            <LibraryToolbar
              isSearching={query !== ""}
              onEditTag={tag === null ? null : editTag}
              sortOrder={sortOrder}
              onChangeSortOrder={setSortOrder}
            />
            <QueryErrorBanner queries={[search]} />
          </View>
        }
        ListEmptyComponent={
          shownFilter && (
            <LibraryEmptyState
              filter={shownFilter}
              onClearTag={() => setSelectedTag(null)}
            />
          )
        }
      />
    </Screen>
  );
}
