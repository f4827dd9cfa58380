import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import { describeNewItem } from "../../utils/itemText";
import CleanupChip from "../ai/CleanupChip";
import { DRAFT_TARGET } from "../ai/cleanupTargets";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import { createStyles } from "./Composer.styles";

/** The optional chips for a draft: its date, and Clean up after dictation. */
export default function DraftOffers({
  draft: { body, isDictated, dateOffer },
}) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const dateFormat = useDateFormat();
  const { itemFields, isAccepted, toggleOffer } = dateOffer;
  if (!itemFields && !isDictated) return null;

  return (
    <ChipRow style={styles.offers}>
      {itemFields && (
        <Chip
          role="checkbox"
          label={`Also ${describeNewItem(itemFields, today, dateFormat)}`}
          icon={isAccepted ? "check" : "plus"}
          tone="accent"
          isSelected={isAccepted}
          onPress={toggleOffer}
        />
      )}
      {isDictated && <CleanupChip text={body} target={DRAFT_TARGET} />}
    </ChipRow>
  );
}
