import { searchNotes } from "../../database/searchRepository";
import { useQuery } from "../../hooks/useQuery";
import EmptyState from "../common/EmptyState";
import QueryErrorBanner from "../common/QueryErrorBanner";
import NoteSection from "../note/NoteSection";

const TABLES = ["notes", "items"];
const listRecentNotes = (transaction) => searchNotes(transaction, { limit: 3 });

export default function RecentNotes() {
  const query = useQuery(listRecentNotes, TABLES);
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
    <>
      <QueryErrorBanner queries={[query]} />
      <NoteSection title="Recent" notes={notes} />
    </>
  );
}
