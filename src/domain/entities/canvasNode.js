import { z } from "zod/v3";
import { NODE_METRICS } from "../canvas/nodeLayout";
import { getTitleError } from "../item/itemRules";
import { MAX_BODY_LENGTH } from "../note/noteRules";
import { getLengthError } from "../text";
import { defineEntity } from "./defineEntity";
import { applyValidator, defineNullableField, idSchema } from "./fieldSchemas";

const MAX_COORDINATE = 1e7;

/** The nearest valid `x` or `y` to `value`. */
export function toCoordinate(value) {
  return Math.min(MAX_COORDINATE, Math.max(-MAX_COORDINATE, Math.round(value)));
}

const coordinateSchema = z
  .number()
  .int()
  .min(-MAX_COORDINATE)
  .max(MAX_COORDINATE);
const textSchema = applyValidator(z.string(), (text) =>
  getLengthError(text, MAX_BODY_LENGTH),
);

export const CANVAS_NODE_DEFINITION = defineEntity({
  type: "canvasNode",
  textField: "text",
  fields: {
    canvasId: { schema: idSchema },
    label: defineNullableField(applyValidator(z.string(), getTitleError)),
    width: {
      schema: z.number().int().min(60).max(1000),
      defaultValue: NODE_METRICS.width,
    },

    // A node shows either its text or a note.
    text: defineNullableField(textSchema),
    noteId: defineNullableField(idSchema, { group: "text" }),

    x: { schema: coordinateSchema, group: "position" },
    y: { schema: coordinateSchema, group: "position" },
  },
});

/** When the text of the stored `node` was last written. */
export function getTextWrittenAt(node) {
  return node.fieldVersions.text?.at(-1)[1] ?? node.createdAt;
}
