import { useState } from "react";
import { useOfferReview } from "../../hooks/capture/useOfferReview";
import {
  describeOfferCount,
  describeReviewAction,
} from "../../presentation/offerText";
import Button from "../common/Button";
import Group from "../common/Group";
import SheetContent from "../sheet/SheetContent";
import OfferEntryRow from "./OfferEntryRow";

/** Reviews the entries of `offer`, then saves the draft through `saveNote`. */
export default function OfferReviewSheet({ offer, saveNote }) {
  const review = useOfferReview(offer, saveNote);
  const [editedIndex, setEditedIndex] = useState(null);
  return (
    <SheetContent
      title={describeOfferCount(review.entries.length)}
      subtitle="Your note is kept as you wrote it."
    >
      <Group>
        {review.entries.map((entry, index) => (
          <OfferEntryRow
            key={index}
            entry={entry}
            energyCost={review.energyCosts[index]}
            isEditing={index === editedIndex}
            onToggleEditor={() =>
              setEditedIndex(index === editedIndex ? null : index)
            }
            onChange={(changes) => review.updateEntry(index, changes)}
          />
        ))}
      </Group>
      <Button
        label={describeReviewAction(review.selectedItems)}
        isDisabled={!review.canSave}
        onPress={review.saveReview}
      />
    </SheetContent>
  );
}
