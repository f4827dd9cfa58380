import { z } from "zod/v3";
import { getItemError } from "../item/itemRules";
import {
  FREQUENCIES,
  LAST_POSITION,
  MAX_INTERVAL,
} from "../planner/recurrence";
import { defineEntity } from "./defineEntity";
import {
  dateKeySchema,
  defineNullableField,
  idSchema,
  instantSchema,
} from "./fieldSchemas";
import { SUBTASKS_FIELD } from "./subtask";

const MAX_LEAD_MINUTES = 366 * 24 * 60;
const MAX_MANUAL_ORDER = 1e12;

const timeKeySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const createPositionSchema = (maximum) =>
  z.number().int().min(1).max(maximum).or(z.literal(LAST_POSITION));
const recurrenceSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  anchorDate: dateKeySchema,
  interval: z.number().int().min(1).max(MAX_INTERVAL).optional(),
  weekdays: z.array(z.number().int().min(0).max(6)).min(1).max(7).optional(),
  dayOfMonth: createPositionSchema(31).optional(),
  weekOfMonth: createPositionSchema(4).optional(),
});

function hasConsistentSchedule({
  kind,
  start,
  end,
  status,
  snoozedUntil,
  completedAt,
}) {
  if (kind === "event") return start !== null && end !== null;
  return (
    start === null &&
    end === null &&
    (status !== "snoozed" || snoozedUntil !== null) &&
    (status !== "done" || completedAt !== null)
  );
}

export const ITEM_DEFINITION = defineEntity({
  type: "item",
  textField: "title",
  fields: {
    kind: { schema: z.enum(["task", "event"]) },
    title: { schema: z.string() },
    subtasks: SUBTASKS_FIELD,
    energyCost: {
      schema: z.enum(["low", "medium", "high"]),
      defaultValue: "low",
    },
    manualOrder: {
      schema: z.number().int().min(-MAX_MANUAL_ORDER).max(MAX_MANUAL_ORDER),
      defaultValue: 0,
    },

    noteId: defineNullableField(idSchema, { group: "note" }),
    deletedNoteId: defineNullableField(idSchema, { group: "note" }),

    canvasNodeId: defineNullableField(idSchema),

    status: {
      schema: z.enum(["open", "done", "snoozed"]),
      defaultValue: "open",
      group: "status",
    },
    snoozedUntil: defineNullableField(dateKeySchema, { group: "status" }),
    completedAt: defineNullableField(instantSchema, { group: "status" }),

    dueDate: defineNullableField(dateKeySchema, { group: "schedule" }),
    recurrence: defineNullableField(recurrenceSchema, {
      group: "schedule",
      isJson: true,
    }),

    start: defineNullableField(instantSchema, { group: "timeRange" }),
    end: defineNullableField(instantSchema, { group: "timeRange" }),

    dueTime: defineNullableField(timeKeySchema, { group: "reminder" }),
    reminderTime: defineNullableField(timeKeySchema, { group: "reminder" }),
    reminderLeadMinutes: defineNullableField(
      z.number().int().min(0).max(MAX_LEAD_MINUTES),
      { group: "reminder" },
    ),
  },
  isValid: (item) => hasConsistentSchedule(item) && !getItemError(item),
});
