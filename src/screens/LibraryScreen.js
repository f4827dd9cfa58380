import { useCallback } from "react";
import { View } from "react-native";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import LibraryList from "../components/library/LibraryList";
import LibraryOptionsButton from "../components/library/LibraryOptionsButton";
import SearchField from "../components/library/SearchField";
import TagEditProgress from "../components/library/TagEditProgress";
import TagFilter from "../components/library/TagFilter";
import Screen from "../components/screen/Screen";
import { useLibrarySearch } from "../hooks/library/useLibrarySearch";
import { useStyles } from "../theme/useStyles";
import { useTheme } from "../theme/useTheme";
import { createStyles } from "./LibraryScreen.styles";

// A component of its own, so that a keystroke does not render the header again.
function LibraryContent() {
  const styles = useStyles(createStyles);
  const { shouldStack } = useTheme();
  const { filter, tags, search, changeFilter, expandSection } =
    useLibrarySearch();
  const changeQuery = useCallback(
    (query) => changeFilter({ query }),
    [changeFilter],
  );
  const hasResults = search.page?.results.length > 0;
  // Partial matches are ranked, so they have no sort order.
  const isSortable = hasResults && !search.page.approximation?.isPartial;
  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          value={filter.query}
          onChange={changeQuery}
          label="Search everything"
          placeholder={shouldStack ? "Search" : "Search everything"}
          style={styles.searchField}
        />
        <LibraryOptionsButton
          sortOrder={isSortable ? filter.sortOrder : null}
          onChangeFilter={changeFilter}
        />
      </View>
      <TagFilter
        tags={tags}
        selectedTag={filter.tag}
        canOrganize={hasResults && search.page.filter.query === ""}
        onChangeFilter={changeFilter}
      />
      <TagEditProgress />
      <QueryErrorBanner queries={[search]} />
      {search.page && (
        <LibraryList
          page={search.page}
          onLoadMore={search.loadMore}
          onExpandSection={expandSection}
          onChangeFilter={changeFilter}
        />
      )}
    </>
  );
}

export default function LibraryScreen() {
  return (
    <Screen title="Library" isTab>
      <LibraryContent />
    </Screen>
  );
}
