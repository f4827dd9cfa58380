import { useCallback } from "react";
import MissingRecordScreen from "../components/common/MissingRecordScreen";
import ItemDetail from "../components/item/ItemDetail";
import { getCalendarWrite } from "../database/calendarWriteRepository";
import { getItem } from "../database/itemRepository";
import { getNote } from "../database/noteRepository";
import { useQuery } from "../hooks/useQuery";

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
