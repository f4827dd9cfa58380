import { useSingleFlight } from "../../hooks/useSingleFlight";
import { closeSheet } from "../../stores/sheetStore";
import AppText from "./AppText";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import SheetContent from "./SheetContent";

/** Asks before an action that cannot be undone. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}) {
  const confirmAction = useSingleFlight(async () => {
    closeSheet();
    await onConfirm();
  });
  return (
    <SheetContent title={title}>
      <AppText color="textSubtle">{message}</AppText>
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
        <Button label={confirmLabel} variant="danger" onPress={confirmAction} />
      </ButtonRow>
    </SheetContent>
  );
}
