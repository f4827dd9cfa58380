import { z } from "zod/v3";
import { MAX_SUBTASK_COUNT } from "../item/itemRules";
import { idSchema } from "./fieldSchemas";

const TITLE_SUFFIX = "/title";

const getTitleKey = (id) => id + TITLE_SUFFIX;
const getDoneKey = (id) => `${id}/isDone`;

/** The merge group of a subtask's title, within its item. */
export const getSubtaskTitleGroup = (id) => `subtasks/${getTitleKey(id)}`;

function listTitleEntries(subtasks) {
  return subtasks.map(({ id, title }) => [getTitleKey(id), title]);
}

function splitSubtasks(subtasks) {
  const doneEntries = subtasks
    .filter((subtask) => subtask.isDone)
    .map(({ id }) => [getDoneKey(id), true]);
  return [...listTitleEntries(subtasks), ...doneEntries];
}

function joinSubtasks(entries) {
  const keys = new Set(entries.map(([key]) => key));
  return entries
    .filter(([key]) => key.endsWith(TITLE_SUFFIX))
    .slice(0, MAX_SUBTASK_COUNT)
    .map(([key, title]) => {
      const id = key.slice(0, -TITLE_SUFFIX.length);
      return { id, title, isDone: keys.has(getDoneKey(id)) };
    });
}

const subtaskSchema = z.object({
  id: idSchema,
  title: z.string(),
  isDone: z.boolean().default(false),
});

const hasUniqueIds = (subtasks) =>
  new Set(subtasks.map(({ id }) => id)).size === subtasks.length;

/** An item's `subtasks`. Each one's title and `isDone` merge separately. */
export const SUBTASKS_FIELD = {
  schema: z.array(subtaskSchema).refine(hasUniqueIds),
  defaultValue: [],
  isJson: true,
  collection: {
    split: splitSubtasks,
    join: joinSubtasks,
    listTexts: listTitleEntries,
  },
};
