import { useCallback } from "react";
import IconButton from "../components/common/IconButton";
import CalendarRemovalSheet from "../components/item/CalendarRemovalSheet";
import CalendarWriteBanner from "../components/item/CalendarWriteBanner";
import EventDetails from "../components/item/EventDetails";
import ItemHeading from "../components/item/ItemHeading";
import ItemOptionsSheet from "../components/item/ItemOptionsSheet";
import SourceCanvas from "../components/item/SourceCanvas";
import SourceNote from "../components/item/SourceNote";
import TaskActionBar from "../components/item/TaskActionBar";
import TaskDetails from "../components/item/TaskDetails";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import Screen from "../components/screen/Screen";
import ScreenFooter from "../components/screen/ScreenFooter";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import UnsavedTextGuard from "../components/screen/UnsavedTextGuard";
import { getCalendarWrite } from "../database/calendar/calendarWriteRepository";
import { getTaskSource } from "../database/canvas/nodeTasks";
import { TABLE } from "../database/events";
import { getItem } from "../database/item/itemRepository";
import { getNote } from "../database/notes/noteRepository";
import { useQuery } from "../hooks/data/useQuery";
import { useItemDeletion } from "../hooks/item/useItemDeletion";
import { useItemEditor } from "../hooks/item/useItemEditor";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./ItemScreen.styles";

const TABLES = [
  TABLE.items,
  TABLE.notes,
  TABLE.calendarWrites,
  TABLE.canvases,
  TABLE.canvasNodes,
];

async function getItemDetail(transaction, itemId) {
  const item = await getItem(transaction, itemId);
  const note = item?.noteId ? await getNote(transaction, item.noteId) : null;
  return {
    item,
    note: note?.deletedAt === null ? note : null,
    canvasSource: item && (await getTaskSource(transaction, item)),
    calendarWrite: await getCalendarWrite(transaction, itemId),
  };
}

function ItemDetail({ item, note, canvasSource, calendarWrite }) {
  const styles = useStyles(createStyles);
  const { values, updateFields, discardInvalidRange, titleEditor } =
    useItemEditor(item);
  const { isInCalendar, runDeletion } = useItemDeletion(
    item,
    calendarWrite,
    titleEditor,
  );
  const isTask = item.kind === "task";

  function requestDeletion() {
    discardInvalidRange();
    if (isInCalendar)
      openSheet(CalendarRemovalSheet, { onChoose: runDeletion });
    else runDeletion();
  }

  return (
    <Screen
      title={isTask ? "Task" : "Event"}
      headerActions={
        <IconButton
          label="More options"
          icon="more-horizontal"
          onPress={() =>
            openSheet(ItemOptionsSheet, { item, onDelete: requestDeletion })
          }
        />
      }
    >
      <UnsavedTextGuard editor={titleEditor} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ItemHeading item={item} titleEditor={titleEditor} />
        {isTask ? (
          <TaskDetails task={item} onChange={updateFields} />
        ) : (
          <EventDetails event={values} onChange={updateFields} />
        )}
        {!isTask && (
          <CalendarWriteBanner itemId={item.id} calendarWrite={calendarWrite} />
        )}
        {note && <SourceNote note={note} style={styles.note} />}
        {canvasSource && (
          <SourceCanvas source={canvasSource} style={styles.note} />
        )}
      </ScreenScrollView>
      {isTask && item.status !== "done" && (
        <ScreenFooter>
          <TaskActionBar task={item} />
        </ScreenFooter>
      )}
    </Screen>
  );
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
