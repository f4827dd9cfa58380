import { z } from "zod/v3";

const MIN_INSTANT = Date.UTC(1000, 0, 1);
const MAX_INSTANT = Date.UTC(10000, 0, 1);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const instantSchema = z.number().int().min(MIN_INSTANT).max(MAX_INSTANT);
export const dateKeySchema = z.string().date();

/** `schema`, limited to the values for which `getError` returns no message. */
export function applyValidator(schema, getError) {
  return schema.refine((value) => !getError(value));
}

/** The definition of a field that is null by default. */
export function defineNullableField(schema, options) {
  return { schema: schema.nullable(), defaultValue: null, ...options };
}
