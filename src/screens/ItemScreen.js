import { useCallback } from "react";
import ItemDetail from "../components/item/ItemDetail";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import { getCalendarWrite } from "../database/calendar/calendarWriteRepository";
import { getItem } from "../database/item/itemRepository";
import { getNote } from "../database/notes/noteRepository";
import { useQuery } from "../hooks/data/useQuery";

const TABLES = ["items", "notes", "calendarWrites"];

async function getItemDetail(transaction, itemId) {
  const item = await getItem(transaction, itemId);
  return {
    item,
    note: item?.noteId ? await getNote(transaction, item.noteId) : null,
    calendarWrite: await getCalendarWrite(transaction, itemId),
  };
}

export default function ItemScreen({ route }) {
  const { itemId } = route.params;
  const query = useQuery(
    useCallback((transaction) => getItemDetail(transaction, itemId), [itemId]),
    TABLES,
  );
  if (query.data?.item) return <ItemDetail {...query.data} />;
  return (
    <MissingRecordScreen
      title="Planner"
      query={query}
      message="It is no longer in your planner."
    />
  );
}
