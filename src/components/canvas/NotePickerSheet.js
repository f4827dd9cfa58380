import { useCallback, useState } from "react";
import { View } from "react-native";
import { TABLE } from "../../database/events";
import { listCanvasRelatedNotes } from "../../database/search/relatedNotes";
import { searchNotes } from "../../database/search/searchRepository";
import { usePagedQuery } from "../../hooks/data/usePagedQuery";
import { useQuery } from "../../hooks/data/useQuery";
import { useDateFormat, useNow } from "../../stores/clockStore";
import { withSheetClosed } from "../../stores/sheetStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import SectionLabel from "../common/SectionLabel";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import SearchField from "../library/SearchField";
import NoteCard from "../note/NoteCard";
import SheetContent from "../sheet/SheetContent";

const TABLES = [TABLE.notes];

/** Picks a note for the canvas that holds `nodes`, with the related notes first. */
export default function NotePickerSheet({ nodes, onSelect }) {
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

  const related = useQuery(
    useCallback(
      (transaction) => listCanvasRelatedNotes(transaction, nodes),
      [nodes],
    ),
    TABLES,
  );
  const relatedNotes = query === "" ? (related.data ?? []) : [];
  const otherNotes = (notes.page?.results ?? []).filter(
    (note) => !relatedNotes.some(({ id }) => id === note.id),
  );
  const addedNoteIds = new Set(nodes.map((node) => node.noteId));

  const renderCard = (note) => (
    <NoteCard
      key={note.id}
      note={note}
      timeText={
        addedNoteIds.has(note.id)
          ? "On this canvas"
          : formatAge(note.createdAt, now)
      }
      onPress={withSheetClosed(() => onSelect(note.id))}
    />
  );

  return (
    <SheetContent title="Add a note" isFullHeight>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder="Search your notes"
      />
      <QueryErrorBanner queries={[notes, related]} />
      <View>
        {relatedNotes.length > 0 && (
          <>
            <SectionLabel title="Related" isCompact />
            {relatedNotes.map(renderCard)}
            {otherNotes.length > 0 && <SectionLabel title="Recent" />}
          </>
        )}
        {otherNotes.map(renderCard)}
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
