import { abbreviateText } from "../domain/text";

const CONFIRMATION_TITLE_LENGTH = 40;

// Keyed by the decision codes of `useOverdueReview`.
const CONFIRMATIONS = {
  today: "Moved to today",
  noDate: "Date cleared",
  done: "Done",
  delete: "Deleted",
};

/** "Date cleared: Buy stamps". */
export function describeDecision({ decision, task }) {
  return `${CONFIRMATIONS[decision]}: ${abbreviateText(task.title, CONFIRMATION_TITLE_LENGTH)}`;
}
