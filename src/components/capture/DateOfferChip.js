import { describeItemOffer } from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import Chip from "../common/Chip";

/** Offers the item that a `useDateOffer` result found. */
export default function DateOfferChip({
  offer: { itemFields, isAccepted, toggleOffer },
}) {
  const today = useToday();
  const dateFormat = useDateFormat();

  return (
    <Chip
      role="checkbox"
      label={describeItemOffer(itemFields, today, dateFormat)}
      icon={isAccepted ? "check" : "plus"}
      tone="accent"
      isSelected={isAccepted}
      onPress={toggleOffer}
    />
  );
}
