import { abbreviateText, getFirstLine } from "../../domain/text";
import { useUnsavedTextGuard } from "../../hooks/editor/useUnsavedTextGuard";
import { useItemDeletion } from "../../hooks/item/useItemDeletion";
import { useItemEditor } from "../../hooks/item/useItemEditor";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import Screen from "../screen/Screen";
import ScreenScrollView from "../screen/ScreenScrollView";
import CalendarWriteBanner from "./CalendarWriteBanner";
import EventFields from "./EventFields";
import { createStyles } from "./ItemDetail.styles";
import RecurrenceField from "./RecurrenceField";
import ReminderField from "./ReminderField";
import SkipOccurrenceRow from "./SkipOccurrenceRow";
import SubtaskList from "./SubtaskList";
import TaskFields from "./TaskFields";
import TaskStatusActions from "./TaskStatusActions";
import TitleEditorField from "./TitleEditorField";

const NOTE_PREVIEW_LENGTH = 70;

export default function ItemDetail({ item, note, calendarWrite }) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const { values, updateFields, titleEditor } = useItemEditor(item);
  const requestDeletion = useItemDeletion(item, calendarWrite, titleEditor);
  useUnsavedTextGuard(Boolean(titleEditor.errorMessage), titleEditor.discard);
  const isTask = item.kind === "task";
  const isDone = item.status === "done";

  return (
    <Screen title={isTask ? "Task" : "Event"}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TitleEditorField
          editor={titleEditor}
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
        {calendarWrite && <CalendarWriteBanner calendarWrite={calendarWrite} />}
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
