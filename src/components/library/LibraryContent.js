import { useCallback } from "react";
import { useLibrarySearch } from "../../hooks/library/useLibrarySearch";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import LibraryList from "./LibraryList";
import SearchField from "./SearchField";
import TagFilter from "./TagFilter";

export default function LibraryContent() {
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
