import { useCallback } from "react";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import LibraryList from "../components/library/LibraryList";
import SearchField from "../components/library/SearchField";
import TagFilter from "../components/library/TagFilter";
import Screen from "../components/screen/Screen";
import { useLibrarySearch } from "../hooks/library/useLibrarySearch";

// A component of its own, so that a keystroke does not render the header again.
function LibraryContent() {
  const { filter, tags, search, changeFilter, expandSection } =
    useLibrarySearch();
  const changeQuery = useCallback(
    (query) => changeFilter({ query }),
    [changeFilter],
  );
  return (
    <>
      <SearchField
        value={filter.query}
        onChange={changeQuery}
        placeholder="Search everything"
        hasScreenMargin
      />
      <TagFilter
        tags={tags}
        selectedTag={filter.tag}
        onChangeFilter={changeFilter}
      />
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
