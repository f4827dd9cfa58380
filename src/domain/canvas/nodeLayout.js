import { formatChecklistMarks } from "../note/checklistLines";
import { scaleRect } from "./rects";

// Sizes in board units, which are points at a text scale of 1. The whole board
// grows with the text scale, so larger text never makes nodes overlap.
export const NODE_METRICS = {
  width: 148,
  padding: 12,
  captionHeight: 20,
  captionFontSize: 12,
  lineHeight: 20,
  fontSize: 15,
  maxLineCount: 5,
  checkboxSize: 20,
  checkboxGap: 6,
};

const { width, padding, captionHeight, lineHeight, fontSize, maxLineCount } =
  NODE_METRICS;
export const MAX_NODE_SIZE = {
  width,
  height: 2 * padding + captionHeight + maxLineCount * lineHeight,
};

const CHECKBOX_COLUMN_WIDTH =
  NODE_METRICS.checkboxSize + NODE_METRICS.checkboxGap;
const CHECKBOX_TARGET_WIDTH = 44;

// Glyph widths of DM Sans in em, rounded up. The first matching class applies.
const GLYPH_WIDTHS = [
  [/[ ijl.,'’:;!|I]/, 0.28],
  [/[ftr()-]/, 0.39],
  [/[mwMW@%]/, 0.9],
  [/[a-z]/, 0.59],
  [/[\0-\u04FF]/, 0.68],
];
const WIDE_GLYPH_WIDTH = 1.15;
const MEASURED_TEXT_LENGTH = 160;
const glyphWidthCache = new Map();

function estimateWidth(text) {
  let emCount = 0;
  for (const glyph of text) {
    if (!glyphWidthCache.has(glyph)) {
      glyphWidthCache.set(
        glyph,
        GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ??
          WIDE_GLYPH_WIDTH,
      );
    }
    emCount += glyphWidthCache.get(glyph);
  }
  return emCount * fontSize;
}

function countWrappedLines(paragraph, lineWidth) {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(" ")) {
    const wordWidth = estimateWidth(word);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + estimateWidth(" ");
  }
  return lineCount;
}

/** The day that an unfinished `task` is due or returns from a snooze, or null. */
export function getTaskDay(task) {
  if (!task || task.status === "done") return null;
  return task.status === "snoozed" ? task.snoozedUntil : task.dueDate;
}

/** Whether `point` is in the column of a laid-out node that holds its task's checkbox. */
export function isOnCheckbox(node, point, textScale) {
  return (
    Boolean(node.task) &&
    point.x <= node.rect.x + CHECKBOX_TARGET_WIDTH * textScale
  );
}

/** Estimated, not measured, so that geometry is known before anything renders. */
function estimateLineCount(text, nodeWidth) {
  const paragraphs = text.slice(0, MEASURED_TEXT_LENGTH).trim().split("\n");
  return paragraphs.reduce(
    (sum, paragraph) =>
      sum + countWrappedLines(paragraph, nodeWidth - 2 * padding),
    0,
  );
}

/** Returns `node` with its `rect` at `textScale`, and its `lineCount`. */
export function layOutNode(node, textScale) {
  const dateLineCount = getTaskDay(node.task) ? 1 : 0;
  const lineCount = Math.min(
    maxLineCount - dateLineCount,
    estimateLineCount(
      node.task?.title ??
        formatChecklistMarks(node.noteText ?? node.text ?? ""),
      node.width - (node.task ? CHECKBOX_COLUMN_WIDTH : 0),
    ),
  );
  const hasCaption = node.label !== null || node.noteId !== null;
  const height =
    2 * padding +
    (hasCaption ? captionHeight : 0) +
    (lineCount + dateLineCount) * lineHeight;
  return {
    ...node,
    lineCount,
    rect: { id: node.id, ...scaleRect({ ...node, height }, textScale) },
  };
}
