import { z } from "zod/v3";
import { DEFINITIONS } from "../entities";
import { idSchema, instantSchema } from "../entities/fieldSchemas";
import { MAX_VERSION_COUNT } from "./fieldVersions";
import { RECORD_FORMAT, upgradeRecord } from "./upgradeRecord";

export { RECORD_FORMAT };
export const MAX_RECORD_SIZE = 256 * 1024;

const MAX_GROUP_NAME_LENGTH = 100;

const fieldVersionsSchema = z
  .record(
    z.string().max(MAX_GROUP_NAME_LENGTH),
    z
      .array(z.tuple([idSchema, instantSchema]))
      .min(1)
      .max(MAX_VERSION_COUNT),
  )
  .default({});

/** A missing field takes its default, and an unknown one is left out. */
function createDataSchema({ fields, defaults, isValid }) {
  const shape = Object.entries(fields).map(([name, { schema }]) => [
    name,
    name in defaults ? schema.default(defaults[name]) : schema,
  ]);
  return z
    .object({
      ...Object.fromEntries(shape),
      fieldVersions: fieldVersionsSchema,
    })
    .refine(isValid);
}

const DATA_SCHEMAS = Object.fromEntries(
  Object.entries(DEFINITIONS).map(([type, definition]) => [
    type,
    createDataSchema(definition),
  ]),
);

const TOMBSTONE_SCHEMA = z.object({
  fieldVersions: fieldVersionsSchema,
  isAutomatic: z.boolean(),
  nodeDigests: z.array(z.string()).optional(),
});

const ENVELOPE_SCHEMA = z.object({
  format: z.number().int().min(1).default(1),
  type: z.enum(Object.keys(DEFINITIONS)),
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  data: z.unknown(),
});

/** Returns `{ record }` in the current format, or `{ problem }`: "corrupt" or "newerFormat". */
export function validateRecord(value) {
  if (value?.format > RECORD_FORMAT) return { problem: "newerFormat" };
  const envelope = ENVELOPE_SCHEMA.safeParse(value);
  if (!envelope.success) return { problem: "corrupt" };
  const record = upgradeRecord(envelope.data);
  const schema = record.deleted ? TOMBSTONE_SCHEMA : DATA_SCHEMAS[record.type];
  const { success, data } = schema.safeParse(record.data);
  return success ? { record: { ...record, data } } : { problem: "corrupt" };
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
