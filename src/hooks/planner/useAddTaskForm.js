import { useCallback } from "react";
import { TABLE } from "../../database/events";
import { createItem, updateItem } from "../../database/item/itemRepository";
import { applyLearnedCosts } from "../../database/item/learnedCost";
import { listOpenTasksByTitle } from "../../database/item/openTaskSearch";
import { countHiddenTasks } from "../../database/planner/plannerRepository";
import { deleteTaskDraft } from "../../database/planner/taskDraftRepository";
import { getTitleError } from "../../domain/item/itemRules";
import { buildTaskDrafts } from "../../domain/planner/taskDraft";
import { isBlank } from "../../domain/text";
import { describeAddedItems } from "../../presentation/itemText";
import { showToast } from "../../presentation/toast";
import { useClockStore } from "../../stores/clockStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { closeSheet, useSheetStore } from "../../stores/sheetStore";
import { useQuery } from "../data/useQuery";
import { useWrite } from "../data/useWrite";
import { useHaptics } from "../useHaptics";
import { useSingleFlight } from "../useSingleFlight";
import { useTaskDraft } from "./useTaskDraft";

const TABLES = [TABLE.items];

/** The learned `energyCost` for `title`, and the open task with that title, if any. */
async function readTitleMatches(transaction, title) {
  const [{ energyCost }] = await applyLearnedCosts(transaction, [
    { kind: "task", title },
  ]);
  const [openTask] = await listOpenTasksByTitle(transaction, title);
  return { energyCost, openTask };
}

/** `chosenCost` is stored as an edit, so that later tasks learn a choice of "low" too. */
async function createTask(transaction, draft, chosenCost) {
  const [fields] = await applyLearnedCosts(transaction, [draft]);
  const { id, energyCost } = await createItem(transaction, fields);
  return updateItem(transaction, id, { energyCost: chosenCost ?? energyCost });
}

async function createTasks(transaction, drafts, chosenCost) {
  const tasks = [];
  for (const draft of drafts)
    tasks.push(await createTask(transaction, draft, chosenCost));
  await deleteTaskDraft(transaction);
  return { tasks, hiddenCount: await countHiddenTasks(transaction, tasks) };
}

/**
 * The form of Add a task. A relative date counts from the last change of its text.
 * `onAdded` receives the created items.
 */
export function useAddTaskForm(onAdded) {
  const runWrite = useWrite();
  const playHaptic = useHaptics();
  const { now, locale } = useClockStore();
  const { taskDraft, updateDraft, flush, clearEdits } = useTaskDraft();
  const timedReminders = useSettingsStore((state) => state.timedReminders);
  const { text, writtenAt, overrides } = taskDraft;
  const { energyCost: chosenCost, ...scheduleOverrides } = overrides;
  // No note keeps this text, so one that exceeds a title's limit is refused, not shortened.
  const error = isBlank(text) ? null : getTitleError(text);
  const drafts = buildTaskDrafts(
    { text: error ? "" : text, overrides: scheduleOverrides, timedReminders },
    writtenAt ?? now,
    locale,
  );
  const [draft] = drafts;
  const { title } = draft;
  const { data: matches } = useQuery(
    useCallback((transaction) => readTitleMatches(transaction, title), [title]),
    TABLES,
  );
  const isOpen = useSheetStore((sheet) => sheet.isOpen);
  const canSave = !isBlank(title);

  const saveTask = useSingleFlight(async () => {
    if (!canSave || !useSheetStore.getState().isOpen) return;
    // Queued first, so that no earlier draft is written after the tasks.
    flush();
    const { isSaved, result } = await runWrite((transaction) =>
      createTasks(transaction, drafts, chosenCost),
    );
    if (!isSaved) return;
    clearEdits();
    closeSheet();
    playHaptic();
    showToast(describeAddedItems(result.tasks, result.hiddenCount));
    onAdded(result.tasks);
  });

  return {
    text,
    error,
    canSave,
    drafts,
    task: {
      ...draft,
      energyCost: chosenCost ?? matches?.energyCost ?? draft.energyCost,
    },
    // While the sheet closes, the match is the task that it has just saved.
    openTask: isOpen ? matches?.openTask : undefined,
    changeText: (nextText) => updateDraft({ text: nextText, writtenAt: now }),
    overrideFields: (changes) =>
      updateDraft({ overrides: { ...overrides, ...changes } }),
    saveTask,
  };
}
