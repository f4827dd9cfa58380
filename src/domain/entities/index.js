import { CANVAS_DEFINITION } from "./canvas";
import { CANVAS_LINK_DEFINITION } from "./canvasLink";
import { CANVAS_NODE_DEFINITION } from "./canvasNode";
import { ITEM_DEFINITION } from "./item";
import { NOTE_DEFINITION } from "./note";

/** The definition of each synced entity, by `type`. */
export const DEFINITIONS = Object.fromEntries(
  [
    NOTE_DEFINITION,
    ITEM_DEFINITION,
    CANVAS_DEFINITION,
    CANVAS_NODE_DEFINITION,
    CANVAS_LINK_DEFINITION,
  ].map((definition) => [definition.type, definition]),
);
