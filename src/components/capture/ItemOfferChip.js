import {
  describeItemOffer,
  describeOfferCount,
} from "../../presentation/offerText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import Chip from "../common/Chip";

/** The chip for a `useItemOffer` result. It toggles one item, and calls `onReview` for several. */
export default function ItemOfferChip({
  itemOffer: { offer, acceptedItems, toggleSingleItem },
  onReview,
}) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const { entries } = offer;
  const isAccepted = acceptedItems.length > 0;

  if (entries.length > 1)
    return (
      <Chip
        label={describeOfferCount(entries.length, acceptedItems.length)}
        icon={isAccepted ? "check" : "list"}
        tone={isAccepted ? "selected" : "accent"}
        onPress={onReview}
      />
    );
  return (
    <Chip
      role="checkbox"
      label={describeItemOffer(entries[0].item, today, dateFormat)}
      icon={isAccepted ? "check" : "plus"}
      tone="accent"
      isSelected={isAccepted}
      onPress={toggleSingleItem}
    />
  );
}
