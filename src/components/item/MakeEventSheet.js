import { createItem } from "../../database/item/itemRepository";
import { getDefaultTimeRange, getItemError } from "../../domain/item/itemRules";
import { useNewItemForm } from "../../hooks/item/useNewItemForm";
import Button from "../common/Button";
import SheetContent from "../sheet/SheetContent";
import EventFields from "./EventFields";
import TitleField from "./TitleField";

export default function MakeEventSheet({ note }) {
  const { values, updateValues, saveForm } = useNewItemForm(note, "event", {
    getDefaultValues: (detectInNote, now) =>
      getDefaultTimeRange(now, detectInNote(note.body)),
    createItems: createItem,
  });
  return (
    <SheetContent title="Make an event">
      <TitleField
        title={values.title}
        onChange={(title) => updateValues({ title })}
      />
      <EventFields event={values} onChange={updateValues} />
      <Button
        label="Save"
        isDisabled={Boolean(getItemError(values))}
        onPress={saveForm}
      />
    </SheetContent>
  );
}
