import { TABLE } from "../../database/events";
import { searchNotes } from "../../database/search/searchRepository";
import { useQuery } from "../../hooks/data/useQuery";
import EmptyState from "../feedback/EmptyState";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import NoteSection from "../note/NoteSection";

const TABLES = [TABLE.notes, TABLE.items];
const listRecentNotes = (transaction) => searchNotes(transaction, { limit: 3 });

export default function RecentNotes() {
  const query = useQuery(listRecentNotes, TABLES);
  const notes = query.data?.results;
  if (notes?.length === 0) {
    return (
      <EmptyState
        drawing="capture"
        title="Put it down here."
        message="No need to decide where it goes. You can find it again in Library."
      />
    );
  }
  return (
    <>
      <QueryErrorBanner queries={[query]} />
      <NoteSection title="Recent" notes={notes} isLive />
    </>
  );
}
