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
};

const { width, padding, captionHeight, lineHeight, fontSize, maxLineCount } =
  NODE_METRICS;
export const MAX_NODE_SIZE = {
  width,
  height: 2 * padding + captionHeight + maxLineCount * lineHeight,
};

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

/** Estimated, not measured, so that geometry is known before anything renders. */
function estimateLineCount(text, nodeWidth) {
  const paragraphs = text.slice(0, MEASURED_TEXT_LENGTH).trim().split("\n");
  const lineCount = paragraphs.reduce(
    (sum, paragraph) =>
      sum + countWrappedLines(paragraph, nodeWidth - 2 * padding),
    0,
  );
  return Math.min(maxLineCount, lineCount);
}

/** Returns `node` with its `rect` at `textScale`, and its `lineCount`. */
export function layOutNode(node, textScale) {
  const lineCount = estimateLineCount(
    node.noteText ?? node.text ?? "",
    node.width,
  );
  const hasCaption = node.label !== null || node.noteId !== null;
  const height =
    2 * padding + (hasCaption ? captionHeight : 0) + lineCount * lineHeight;
  return {
    ...node,
    lineCount,
    rect: { id: node.id, ...scaleRect({ ...node, height }, textScale) },
  };
}
