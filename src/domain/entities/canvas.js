import { z } from "zod/v3";
import { CANVAS_TEMPLATES } from "../canvas/templates";
import { getTitleError } from "../item/itemRules";
import { defineEntity } from "./defineEntity";
import {
  applyValidator,
  defineNullableField,
  instantSchema,
} from "./fieldSchemas";

export const CANVAS_DEFINITION = defineEntity({
  type: "canvas",
  textField: "title",
  fields: {
    title: { schema: applyValidator(z.string(), getTitleError) },
    deletedAt: defineNullableField(instantSchema),
    // The `listNodeDigests` of the nodes that the deleting user saw.
    deletedNodeDigests: {
      schema: z.array(z.string()),
      defaultValue: [],
      isJson: true,
      group: "deletedAt",
    },
    template: {
      schema: z.enum(Object.keys(CANVAS_TEMPLATES)),
      defaultValue: "blank",
    },
  },
});
