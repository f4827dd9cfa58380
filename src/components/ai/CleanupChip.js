import { canCleanUp } from "../../domain/ai/aiText";
import { useAi } from "../../hooks/ai/useAi";
import { showErrorToast } from "../../presentation/toast";
import { openSheet } from "../../stores/sheetStore";
import Chip from "../common/Chip";
import CleanupSheet from "./CleanupSheet";

/** Offers to clean up dictated `text`. `target` is described in `useCleanupReview`. */
export default function CleanupChip({ text, target }) {
  const { isEnabled } = useAi();
  if (!isEnabled) return null;

  function openReview() {
    if (canCleanUp(text))
      openSheet(CleanupSheet, { originalText: text, target });
    else
      showErrorToast(
        "This is too long to clean up. Up to about 750 words works. Nothing has changed.",
      );
  }

  return (
    <Chip label="Clean up" icon="feather" tone="accent" onPress={openReview} />
  );
}
