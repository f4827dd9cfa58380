import { toSingleLine } from "../../domain/text";
import { useAddTaskForm } from "../../hooks/planner/useAddTaskForm";
import {
  describeAddAction,
  describeDrafts,
  describeOpenTask,
} from "../../presentation/newTaskText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import TextField from "../common/TextField";
import Banner from "../feedback/Banner";
import NewItemDetails from "../item/NewItemDetails";
import TaskFields from "../item/TaskFields";
import SheetContent from "../sheet/SheetContent";

export default function AddTaskSheet({ onAdded }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const form = useAddTaskForm(onAdded);
  const { text, drafts, task, openTask, overrideFields } = form;
  const titleNotice = describeDrafts(drafts, text, dateFormat);

  return (
    <SheetContent title="Add a task">
      <TextField
        label="New task"
        placeholder="Call the dentist on Friday"
        autoFocus
        multiline
        scrollEnabled={false}
        value={text}
        error={form.error}
        onChangeText={(nextText) => form.changeText(toSingleLine(nextText))}
        // With an open duplicate, Return only hides the keyboard, so that the notice is read.
        onSubmitEditing={openTask ? undefined : form.saveTask}
      />
      {titleNotice && (
        <AppText variant="caption" color="textSubtle">
          {titleNotice}
        </AppText>
      )}
      {openTask && (
        <Banner
          tone="neutral"
          icon="check-circle"
          message={describeOpenTask(openTask, today, dateFormat)}
        />
      )}
      <TaskFields task={task} onChange={overrideFields} />
      <NewItemDetails
        item={task}
        hasTimeFields={drafts.length === 1}
        onChange={overrideFields}
      />
      <Button
        label={describeAddAction(drafts, openTask)}
        isDisabled={!form.canSave}
        onPress={form.saveTask}
      />
    </SheetContent>
  );
}
