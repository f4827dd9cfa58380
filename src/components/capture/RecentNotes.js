import { View } from "react-native";
import { searchNotes } from "../../database/searchRepository";
import { useQuery } from "../../hooks/useQuery";
import { useDateFormat, useNow } from "../../stores/clockStore";
import EmptyState from "../common/EmptyState";
import QueryErrorBanner from "../common/QueryErrorBanner";
import SectionLabel from "../common/SectionLabel";
import NoteCard from "../note/NoteCard";

const TABLES = ["notes", "items"];
const listRecentNotes = (transaction) => searchNotes(transaction, { limit: 3 });

export default function RecentNotes() {
  const query = useQuery(listRecentNotes, TABLES);
  const now = useNow();
  const { formatAge } = useDateFormat();
  const notes = query.data?.results;

  if (notes?.length === 0) {
    return (
      <EmptyState
        title="Put it down here."
        message="No need to decide where it goes. You can find it again in Library."
      />
    );
  }
  return (
    <View>
      {(notes || query.error) && <SectionLabel title="Recent" />}
      <QueryErrorBanner queries={[query]} />
      {notes?.map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          timeText={formatAge(note.createdAt, now)}
        />
      ))}
    </View>
  );
}
