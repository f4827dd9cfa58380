import { useNewItemForm } from "../../hooks/useNewItemForm";
import Button from "../common/Button";
import SheetContent from "../common/SheetContent";
import TaskFields from "./TaskFields";
import TitleField from "./TitleField";

export default function MakeTaskSheet({ note }) {
  const form = useNewItemForm(note, "task", () => ({
    dueDate: null,
    energyCost: "low",
  }));
  return (
    <SheetContent title="Make a task">
      <TitleField
        title={form.values.title}
        onChange={(title) => form.updateValues({ title })}
      />
      <TaskFields task={form.values} onChange={form.updateValues} />
      <Button label="Save" isDisabled={!form.isValid} onPress={form.saveItem} />
    </SheetContent>
  );
}
