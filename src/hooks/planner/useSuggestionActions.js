import { countHiddenTasks } from "../../database/planner/plannerRepository";
import { setSuggestionsResolved } from "../../database/planner/suggestionResolution";
import {
  addSuggestions,
  undoAddedSuggestions,
} from "../../database/planner/taskSuggestionRepository";
import { describeAddedItems } from "../../presentation/itemText";
import { showUndoToast } from "../../presentation/toast";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useWrite } from "../data/useWrite";
import { useHaptics } from "../useHaptics";

/** Undoable actions on task suggestions. `onAdded` receives the created items. */
export function useSuggestionActions(onAdded) {
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const playHaptic = useHaptics();

  async function acceptSuggestions(suggestions) {
    const { isSaved, result } = await runWrite(async (transaction) => {
      const items = await addSuggestions(transaction, suggestions);
      return { items, hiddenCount: await countHiddenTasks(transaction, items) };
    });
    if (!isSaved) return;
    const { items, hiddenCount } = result;
    playHaptic();
    showUndoToast(
      items.length > 0
        ? describeAddedItems(items, hiddenCount)
        : "Already in your planner",
      () =>
        runWrite((transaction) =>
          undoAddedSuggestions(transaction, suggestions, items),
        ),
    );
    onAdded(items);
  }

  function dismissSuggestion(suggestion) {
    return runUndoableWrite({
      message: "Dismissed. Your note is kept.",
      write: (transaction) =>
        setSuggestionsResolved(transaction, [suggestion], true),
      undo: (transaction) =>
        setSuggestionsResolved(transaction, [suggestion], false),
    });
  }

  return { acceptSuggestions, dismissSuggestion };
}
