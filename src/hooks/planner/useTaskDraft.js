import {
  getTaskDraft,
  saveTaskDraft,
} from "../../database/planner/taskDraftRepository";
import { useQuery } from "../data/useQuery";
import { useAutosave } from "../editor/useAutosave";
import { useRetainedForm } from "../useRetainedForm";

const NO_TABLES = [];
const EMPTY_TASK_DRAFT = { text: "", writtenAt: null, overrides: {} };

/**
 * The form of Add a task, whose text no note keeps. Each change is stored, and is
 * also retained in memory, so that a failed write loses nothing.
 */
export function useTaskDraft() {
  const { data: storedDraft } = useQuery(getTaskDraft, NO_TABLES);
  const {
    values: edits,
    updateValues,
    clearEdits,
  } = useRetainedForm("addTask", () => ({}));
  const { scheduleSave, flush } = useAutosave(saveTaskDraft, { delayMs: 0 });
  const taskDraft = { ...EMPTY_TASK_DRAFT, ...storedDraft, ...edits };

  function updateDraft(changes) {
    updateValues(changes);
    scheduleSave({ ...taskDraft, ...changes });
  }

  return { taskDraft, updateDraft, flush, clearEdits };
}
