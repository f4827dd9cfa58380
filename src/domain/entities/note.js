import { z } from "zod/v3";
import { applyMarks, clearMarks, listMarks } from "../note/checklistMarks";
import { getBodyError } from "../note/noteRules";
import { getTagError, MAX_STORED_TAG_COUNT } from "../note/tags";
import { defineEntity } from "./defineEntity";
import {
  applyValidator,
  defineNullableField,
  idSchema,
  instantSchema,
} from "./fieldSchemas";

const tagSchema = applyValidator(z.string(), getTagError);

export const NOTE_DEFINITION = defineEntity({
  type: "note",
  textField: "body",
  fields: {
    body: {
      schema: applyValidator(z.string(), getBodyError),
      marks: { clear: clearMarks, list: listMarks, apply: applyMarks },
    },
    source: { schema: z.enum(["typed", "dictated"]), defaultValue: "typed" },
    tags: {
      schema: z.array(tagSchema).max(MAX_STORED_TAG_COUNT),
      defaultValue: [],
      isJson: true,
      collection: {
        split: (tags) => tags.map((tag) => [tag, true]),
        join: (entries) =>
          entries.map(([tag]) => tag).slice(0, MAX_STORED_TAG_COUNT),
      },
    },
    deletedAt: defineNullableField(instantSchema),
    pinnedAt: defineNullableField(instantSchema),
    conflictOfId: defineNullableField(idSchema),
    // Set when no to-do of the note is to be suggested again.
    taskSuggestionDismissedAt: defineNullableField(instantSchema),
    // The ids of the task suggestions that the user added or dismissed one by one.
    resolvedSuggestionIds: {
      schema: z.array(idSchema),
      defaultValue: [],
      isJson: true,
      collection: {
        split: (ids) => ids.map((id) => [id, true]),
        join: (entries) => entries.map(([id]) => id),
      },
    },
  },
});
