import { REWRITE_RULES } from "./rewriteRules";

/** Maps `index` from the text after `edit` to the text before it. An index inside the edit moves to its `edge`. */
function revertEdit(index, edit, edge) {
  if (index <= edit.index) return index;
  if (index >= edit.index + edit.newLength)
    return index - edit.newLength + edit.oldLength;
  return edge === "start" ? edit.index : edit.index + edit.oldLength;
}

/**
 * Applies REWRITE_RULES in order to `source`, which follows `textBefore` in its
 * sentence. Returns the new `text`, and
 * `getSourceIndex(index, edge)`, which maps the "start" or "end" of a span of
 * `text` back to `source`.
 */
export function normalizeText(source, textBefore = "") {
  const edits = [];
  let text = source;
  for (const { pattern, context, rewrite } of REWRITE_RULES) {
    if (text.search(pattern) === -1) continue;
    if (context && !context.test(textBefore)) continue;
    // Last match first, so that the indexes of the other matches stay valid.
    for (const match of [...text.matchAll(pattern)].reverse()) {
      const { index } = match;
      const oldLength = match[0].length;
      const replacement = rewrite(...match);
      text = text.slice(0, index) + replacement + text.slice(index + oldLength);
      edits.push({ index, oldLength, newLength: replacement.length });
    }
  }
  const getSourceIndex = (index, edge) =>
    edits.reduceRight((result, edit) => revertEdit(result, edit, edge), index);
  return { text, getSourceIndex };
}
