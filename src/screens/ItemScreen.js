import { useCallback } from "react";
import Button from "../components/common/Button";
import Group from "../components/common/Group";
import ListRow from "../components/common/ListRow";
import CalendarRemovalSheet from "../components/item/CalendarRemovalSheet";
import CalendarWriteBanner from "../components/item/CalendarWriteBanner";
import EventFields from "../components/item/EventFields";
import RecurrenceField from "../components/item/RecurrenceField";
import ReminderField from "../components/item/ReminderField";
import SkipOccurrenceRow from "../components/item/SkipOccurrenceRow";
import SubtaskList from "../components/item/SubtaskList";
import TaskFields from "../components/item/TaskFields";
import TaskStatusActions from "../components/item/TaskStatusActions";
import TitleEditorField from "../components/item/TitleEditorField";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import UnsavedTextGuard from "../components/screen/UnsavedTextGuard";
import { getCalendarWrite } from "../database/calendar/calendarWriteRepository";
import { TABLE } from "../database/events";
import { getItem } from "../database/item/itemRepository";
import { getNote } from "../database/notes/noteRepository";
import { abbreviateText, getFirstLine } from "../domain/text";
import { useQuery } from "../hooks/data/useQuery";
import { useItemDeletion } from "../hooks/item/useItemDeletion";
import { useItemEditor } from "../hooks/item/useItemEditor";
import { useRecordNavigation } from "../hooks/useRecordNavigation";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./ItemScreen.styles";

const TABLES = [TABLE.items, TABLE.notes, TABLE.calendarWrites];
const NOTE_PREVIEW_LENGTH = 70;

async function getItemDetail(transaction, itemId) {
  const item = await getItem(transaction, itemId);
  return {
    item,
    note: item?.noteId ? await getNote(transaction, item.noteId) : null,
    calendarWrite: await getCalendarWrite(transaction, itemId),
  };
}

function ItemDetail({ item, note, calendarWrite }) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const { values, updateFields, titleEditor } = useItemEditor(item);
  const { isInCalendar, runDeletion } = useItemDeletion(
    item,
    calendarWrite,
    titleEditor,
  );
  const isTask = item.kind === "task";
  const isDone = item.status === "done";

  function requestDeletion() {
    if (isInCalendar)
      openSheet(CalendarRemovalSheet, { onChoose: runDeletion });
    else runDeletion();
  }

  return (
    <Screen title={isTask ? "Task" : "Event"}>
      <UnsavedTextGuard editor={titleEditor} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TitleEditorField
          editor={titleEditor}
          onBlur={titleEditor.finishEditing}
          variant="heading"
          style={[styles.title, isDone && styles.doneTitle]}
        />
        {isTask && <TaskStatusActions task={item} />}
        {isTask && <SubtaskList task={item} />}
        {isTask ? (
          <TaskFields task={values} onChange={updateFields} />
        ) : (
          <EventFields event={values} onChange={updateFields} />
        )}
        <Group>
          {isTask && <RecurrenceField task={item} onChange={updateFields} />}
          {item.recurrence && !isDone && <SkipOccurrenceRow task={item} />}
          {!isDone && <ReminderField item={item} onChange={updateFields} />}
          {note && (
            <ListRow
              icon="file-text"
              title="Open its note"
              subtitle={abbreviateText(
                getFirstLine(note.body),
                NOTE_PREVIEW_LENGTH,
              )}
              onPress={() => openNote(note.id)}
            />
          )}
        </Group>
        {!isTask && (
          <CalendarWriteBanner itemId={item.id} calendarWrite={calendarWrite} />
        )}
        <Button
          label="Delete"
          icon="trash-2"
          variant="dangerLink"
          onPress={requestDeletion}
          style={styles.deleteButton}
        />
      </ScreenScrollView>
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
