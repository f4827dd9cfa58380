import { listChecklistLines } from "./checklistLines";
import { BULLET, UNCHECKED_PREFIX } from "./makeChecklist";

// A block is `{ prefix, text }`: one checklist line with a `prefix` such as "- [x] ", or
// consecutive other lines with an empty `prefix`. An `isPending` block is a new
// checklist line that is not part of the body until it has text.

export const PENDING_BLOCK = {
  prefix: UNCHECKED_PREFIX,
  text: "",
  isPending: true,
};

export const isChecklistBlock = (block) => Boolean(block?.prefix);
export const isBlockChecked = ({ prefix }) => /\[x\]/i.test(prefix);

/** The blocks of `body`, of which there is at least one. */
export function parseBlocks(body) {
  const blocks = [];
  let textStart = 0;
  for (const { start, end, markIndex, mark } of listChecklistLines(body)) {
    if (start > textStart)
      blocks.push({
        prefix: "",
        text: body.slice(textStart, start).replace(/\r?\n$/, ""),
      });
    const titleStart = Math.min(end, markIndex + mark.length + "] ".length);
    blocks.push({
      prefix: body.slice(start, titleStart),
      text: body.slice(titleStart, end),
    });
    textStart = end + (body.startsWith("\r\n", end) ? 2 : 1);
  }
  if (textStart <= body.length)
    blocks.push({ prefix: "", text: body.slice(textStart) });
  return blocks;
}

export function serializeBlocks(blocks) {
  return blocks
    .filter(({ isPending }) => !isPending)
    .map(({ prefix, text }) =>
      prefix.endsWith("]") && text ? `${prefix} ${text}` : prefix + text,
    )
    .join("\n");
}

export function setBlockChecked(block, isChecked) {
  return {
    ...block,
    prefix: block.prefix.replace(/\[.?\]/, isChecked ? "[x]" : "[ ]"),
  };
}

function createChecklistBlock(line) {
  if (line === "") return PENDING_BLOCK;
  const [block] = parseBlocks(line);
  return isChecklistBlock(block)
    ? block
    : { prefix: UNCHECKED_PREFIX, text: line.replace(BULLET, "") };
}

/**
 * The blocks that replace `block` when its field changes to `text`. A line break in a
 * checklist line starts another, or ends the checklist if the line is empty.
 */
export function applyBlockText(block, text) {
  if (!isChecklistBlock(block)) return [{ ...block, text }];
  if (text === "\n") return [{ prefix: "", text: "" }];
  const [firstLine, ...otherLines] = text.split(/\r?\n/);
  // A line break before the title moves the title down with its mark.
  if (text === `\n${block.text}`) return [PENDING_BLOCK, block];
  return [
    { prefix: block.prefix, text: firstLine },
    ...otherLines.map(createChecklistBlock),
  ];
}
