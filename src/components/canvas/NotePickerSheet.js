import { useCallback, useState } from "react";
import { View } from "react-native";
import { TABLE } from "../../database/events";
import { searchNotes } from "../../database/search/searchRepository";
import { usePagedQuery } from "../../hooks/data/usePagedQuery";
import { useDateFormat, useNow } from "../../stores/clockStore";
import { withSheetClosed } from "../../stores/sheetStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import SearchField from "../library/SearchField";
import NoteCard from "../note/NoteCard";
import SheetContent from "../sheet/SheetContent";

const TABLES = [TABLE.notes];

export default function NotePickerSheet({ onSelect }) {
  const now = useNow();
  const { formatAge } = useDateFormat();
  const [query, setQuery] = useState("");
  const notes = usePagedQuery(
    useCallback(
      (transaction, range) => searchNotes(transaction, { query, ...range }),
      [query],
    ),
    TABLES,
  );

  return (
    <SheetContent title="Add a note" isFullHeight>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder="Search your notes"
      />
      <QueryErrorBanner queries={[notes]} />
      <View>
        {notes.page?.results.map((note) => (
          <NoteCard
            key={note.id}
            note={note}
            query={query}
            timeText={formatAge(note.createdAt, now)}
            onPress={withSheetClosed(() => onSelect(note.id))}
          />
        ))}
        {notes.page?.results.length === 0 && (
          <AppText color="textSubtle">
            {query === ""
              ? "Notes that you capture will be here."
              : "Nothing found."}
          </AppText>
        )}
        {notes.hasMore && (
          <Button label="Show more" variant="link" onPress={notes.loadMore} />
        )}
      </View>
    </SheetContent>
  );
}
