import { closeSheet, withSheetClosed } from "../../stores/sheetStore";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import SheetContent from "./SheetContent";

/** Asks before an action that cannot be undone. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel = closeSheet,
}) {
  return (
    <SheetContent title={title} subtitle={message}>
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant="danger"
          onPress={withSheetClosed(onConfirm)}
        />
      </ButtonRow>
    </SheetContent>
  );
}
