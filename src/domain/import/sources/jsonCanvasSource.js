import { z } from "zod/v3";
import { deriveTitle } from "../../item/itemRules";
import { convertGraph } from "../../jsonCanvas/jsonCanvasGraph";
import { MAX_CANVAS_EDGE_COUNT, MAX_CANVAS_NODE_COUNT } from "../importErrors";
import { normalizeText } from "../noteRecords";
import { getFileTitle } from "./textSource";

export const JSON_CANVAS_SOURCE = "jsonCanvas";

const DEFAULT_TITLE = "Imported canvas";

// A text of any other type fails the file, because replacing it could lose words.
const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((text) => normalizeText(String(text ?? "")));
const pixelSchema = z.coerce.number().finite().transform(Math.round).catch(0);
const createListSchema = (shape) =>
  z
    .array(z.object(shape))
    .nullish()
    .transform((list) => list ?? []);

const FILE_SCHEMA = z.object({
  lowtideTitle: z.string().transform(normalizeText).optional().catch(undefined),
  nodes: createListSchema({
    id: textSchema,
    type: textSchema,
    text: textSchema,
    file: textSchema,
    subpath: textSchema,
    url: textSchema,
    label: textSchema,
    lowtideLabel: textSchema,
    x: pixelSchema,
    y: pixelSchema,
    width: pixelSchema,
  }),
  edges: createListSchema({
    fromNode: textSchema,
    toNode: textSchema,
    fromEnd: textSchema,
    toEnd: textSchema,
    label: textSchema,
  }),
});

/** Whether a .json file is a canvas, which a cloud drive or a mail app can rename. */
export function isJsonCanvas(json) {
  const node = json?.nodes?.[0];
  return Array.isArray(json?.edges) && node?.type && node.x !== undefined;
}

/** Converts a JSON Canvas file to `{ source, key, title }` and a result of `convertGraph`, or to `{ skipCode }`. */
export function parseJsonCanvas(json, { path }) {
  if (
    json?.nodes?.length > MAX_CANVAS_NODE_COUNT ||
    json?.edges?.length > MAX_CANVAS_EDGE_COUNT
  )
    return { skipCode: "oversizedCanvas" };
  const { success, data: file } = FILE_SCHEMA.safeParse(json);
  if (!success) return { skipCode: "damagedCanvas" };
  const graph = convertGraph(file);
  if (graph.ideas.length === 0) return { skipCode: "emptyCanvas" };
  return {
    source: JSON_CANVAS_SOURCE,
    // Copying a file can change its name, so only its content identifies it.
    key: JSON.stringify([file.nodes, file.edges]),
    title:
      deriveTitle(file.lowtideTitle ?? "") ||
      deriveTitle(getFileTitle(path)) ||
      DEFAULT_TITLE,
    ...graph,
  };
}
