import { withSheetClosed } from "../../stores/sheetStore";
import Button from "../common/Button";
import SheetContent from "../sheet/SheetContent";

export default function CalendarRemovalSheet({ onChoose }) {
  return (
    <SheetContent
      title="Remove it from your calendar too?"
      subtitle="Either way, it is deleted from Lowtide."
    >
      <Button
        label="Remove from both"
        variant="danger"
        onPress={withSheetClosed(() =>
          onChoose({ shouldRemoveFromCalendar: true }),
        )}
      />
      <Button
        label="Keep it in my calendar"
        variant="secondary"
        onPress={withSheetClosed(() =>
          onChoose({ shouldRemoveFromCalendar: false }),
        )}
      />
    </SheetContent>
  );
}
