import { z } from "zod/v3";
import { RELATION_LABELS } from "../canvas/canvasText";
import { defineEntity } from "./defineEntity";
import { idSchema } from "./fieldSchemas";

export const CANVAS_LINK_DEFINITION = defineEntity({
  type: "canvasLink",
  fields: {
    canvasId: { schema: idSchema },
    relation: { schema: z.enum(Object.keys(RELATION_LABELS)) },
    fromNodeId: { schema: idSchema, group: "direction" },
    toNodeId: { schema: idSchema, group: "direction" },
  },
});
