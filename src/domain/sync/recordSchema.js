import { z } from "zod/v3";
import { RELATION_LABELS } from "../canvas/canvasText";
import { CANVAS_TEMPLATES } from "../canvas/templates";
import { getItemError, getTitleError } from "../item/itemRules";
import { getBodyError, MAX_BODY_LENGTH } from "../note/noteRules";
import { getTagCountError, getTagError } from "../note/tags";
import { FREQUENCIES } from "../planner/recurrence";
import { getLengthError } from "../text";
import { MAX_VERSION_COUNT } from "./fieldVersions";

export const RECORD_FORMAT = 1;
export const MAX_RECORD_SIZE = 256 * 1024;

const MAX_INSTANT = Date.UTC(10000, 0, 1);

const id = z.string().regex(/^[\w-]{1,64}$/);
const instant = z.number().int().min(-MAX_INSTANT).max(MAX_INSTANT);
const dateKey = z.string().date();
const coordinate = z.number().int().safe();
const versions = z
  .array(z.tuple([id, instant]))
  .min(1)
  .max(MAX_VERSION_COUNT);
const defineFieldVersions = (field) => z.object({ [field]: versions }).strict();
const FIELD_VERSION_SCHEMAS = {
  note: defineFieldVersions("body"),
  item: z.record(
    z.string().regex(/^(title|subtasks\/[\w-]{1,64}\/(title|isDone))$/),
    versions,
  ),
  canvas: defineFieldVersions("title"),
  canvasNode: defineFieldVersions("text"),
};
const applyValidator = (schema, getError) =>
  schema.refine((value) => !getError(value));

// Parsing also puts the keys in this order, which is that of `entity.fields`.
// An unknown key is refused, because storing the record would drop it.
const defineData = (shape) =>
  z.object({ createdAt: instant, ...shape }).strict();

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

const DATA_SCHEMAS = {
  note: defineData({
    body: applyValidator(z.string(), getBodyError),
    source: z.enum(["typed", "dictated"]),
    tags: applyValidator(
      z.array(applyValidator(z.string(), getTagError)),
      getTagCountError,
    ),
    deletedAt: instant.nullable(),
    conflictOfId: id.nullable(),
    fieldVersions: FIELD_VERSION_SCHEMAS.note,
  }),
  item: defineData({
    noteId: id.nullable(),
    deletedNoteId: id.nullable(),
    kind: z.enum(["task", "event"]),
    title: z.string(),
    dueDate: dateKey.nullable(),
    start: instant.nullable(),
    end: instant.nullable(),
    energyCost: z.enum(["low", "medium", "high"]),
    status: z.enum(["open", "done", "snoozed"]),
    snoozedUntil: dateKey.nullable(),
    completedAt: instant.nullable(),
    manualOrder: z.number().int().safe(),
    reminderTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable(),
    reminderLeadMinutes: z.number().int().min(0).safe().nullable(),
    recurrence: z
      .object({ frequency: z.enum(FREQUENCIES), anchorDate: dateKey })
      .strict()
      .nullable(),
    subtasks: z.array(
      z.object({ id, title: z.string(), isDone: z.boolean() }).strict(),
    ),
    fieldVersions: FIELD_VERSION_SCHEMAS.item,
  }).refine((item) => hasConsistentSchedule(item) && !getItemError(item)),
  canvas: defineData({
    title: applyValidator(z.string(), getTitleError),
    template: z.enum(Object.keys(CANVAS_TEMPLATES)),
    fieldVersions: FIELD_VERSION_SCHEMAS.canvas,
  }),
  canvasNode: defineData({
    canvasId: id,
    noteId: id.nullable(),
    label: applyValidator(z.string(), getTitleError).nullable(),
    text: applyValidator(z.string(), (text) =>
      getLengthError(text, MAX_BODY_LENGTH),
    ).nullable(),
    x: coordinate,
    y: coordinate,
    width: z.number().int().min(60).max(1000),
    fieldVersions: FIELD_VERSION_SCHEMAS.canvasNode,
  }),
  canvasLink: defineData({
    canvasId: id,
    fromNodeId: id,
    toNodeId: id,
    relation: z.enum(Object.keys(RELATION_LABELS)),
  }),
};

const defineTombstone = (type, shape) =>
  z
    .object({
      fieldVersions: FIELD_VERSION_SCHEMAS[type],
      isAutomatic: z.boolean(),
      ...shape,
    })
    .strict();

const TOMBSTONE_SCHEMAS = {
  note: defineTombstone("note"),
  item: defineTombstone("item"),
  canvas: defineTombstone("canvas", { deletedNodes: z.record(id, instant) }),
  canvasNode: defineTombstone("canvasNode"),
  canvasLink: z.null(),
};

const ENVELOPE_SCHEMA = z.object({
  type: z.enum(Object.keys(DATA_SCHEMAS)),
  id,
  updatedAt: instant,
  deleted: z.boolean(),
});

function getDataSchema({ type, deleted }) {
  return (deleted ? TOMBSTONE_SCHEMAS : DATA_SCHEMAS)[type];
}

/** Returns `{ record }` with its keys in order, or `{ problem }`: "corrupt" or "newerFormat". */
export function validateRecord(value) {
  if (value?.format > RECORD_FORMAT) return { problem: "newerFormat" };
  const envelope = ENVELOPE_SCHEMA.safeParse(value);
  const data =
    envelope.success && getDataSchema(envelope.data).safeParse(value.data);
  return data?.success
    ? { record: { ...envelope.data, data: data.data } }
    : { problem: "corrupt" };
}

/** `validateRecord` for the text of a file. */
export function parseRecord(text) {
  if (text.length > MAX_RECORD_SIZE) return { problem: "corrupt" };
  try {
    return validateRecord(JSON.parse(text));
  } catch {
    return { problem: "corrupt" };
  }
}
