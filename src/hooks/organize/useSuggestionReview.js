import { reviewSuggestions } from "../../database/organize/tagReviewRepository";
import { formatCount } from "../../presentation/formatCount";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useSingleFlight } from "../useSingleFlight";

function describeDecisions(decisions) {
  const tags = decisions
    .filter(({ isAccepted }) => isAccepted)
    .map(({ tag }) => tag);
  if (tags.length === 0) return "It won’t be suggested again";
  const tagCount = new Set(tags).size;
  if (tagCount > 1) return `Added ${formatCount(tagCount, "tag")}`;
  return tags.length === 1
    ? `Added #${tags[0]}`
    : `Added #${tags[0]} to ${formatCount(tags.length, "note")}`;
}

/** Returns a function that applies the `decisions` of `reviewSuggestions`, with Undo. */
export function useSuggestionReview() {
  const runUndoableWrite = useUndoableWrite();
  return useSingleFlight((decisions) =>
    runUndoableWrite({
      message: describeDecisions(decisions),
      write: (transaction) => reviewSuggestions(transaction, decisions),
      undo: (transaction, undoReview) => undoReview(transaction),
    }),
  );
}
