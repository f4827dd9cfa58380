import { getDefaultTimeRange } from "../../domain/item";
import { useNewItemForm } from "../../hooks/useNewItemForm";
import { useNow } from "../../stores/clockStore";
import Button from "../common/Button";
import SheetContent from "../common/SheetContent";
import EventFields from "./EventFields";
import TitleField from "./TitleField";

export default function MakeEventSheet({ note }) {
  const now = useNow();
  const form = useNewItemForm(note, "event", () => getDefaultTimeRange(now));
  return (
    <SheetContent title="Make an event">
      <TitleField
        title={form.values.title}
        onChange={(title) => form.updateValues({ title })}
      />
      <EventFields event={form.values} onChange={form.updateValues} />
      <Button label="Save" isDisabled={!form.isValid} onPress={form.saveItem} />
    </SheetContent>
  );
}
