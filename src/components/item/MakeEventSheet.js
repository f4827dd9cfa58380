import { createItem } from "../../database/item/itemRepository";
import { describeStoredItem } from "../../domain/extraction/storedItem";
import { getItemError } from "../../domain/item/itemRules";
import { useNewItemForm } from "../../hooks/item/useNewItemForm";
import Button from "../common/Button";
import SheetContent from "../sheet/SheetContent";
import EventFields from "./EventFields";
import NewItemDetails from "./NewItemDetails";
import TitleField from "./TitleField";

export default function MakeEventSheet({ note }) {
  const { defaults, edits, updateValues, saveItems } = useNewItemForm(
    note,
    "event",
    (context) => describeStoredItem(note.body, "event", context),
  );
  const event = { ...defaults, ...edits, noteId: note.id };
  return (
    <SheetContent title="Make an event">
      <TitleField
        title={event.title}
        onChange={(title) => updateValues({ title })}
      />
      <EventFields event={event} onChange={updateValues} />
      <NewItemDetails item={event} onChange={updateValues} />
      <Button
        label="Save"
        isDisabled={Boolean(getItemError(event))}
        onPress={() =>
          saveItems(async (transaction) => [
            await createItem(transaction, event),
          ])
        }
      />
    </SheetContent>
  );
}
