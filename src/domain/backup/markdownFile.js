import { format } from "date-fns/format";
import { toDateKey } from "../dates";

// An underscore inside a word and an ampersand outside an entity are not markup.
const INLINE_MARKUP = /[\\`*[<~]|&(?=#?\w+;)|(?<![A-Za-z\d])_|_(?![A-Za-z\d])/g;
const BLOCK_MARKUP = /^(?:[-+>=|:]|#(?=#*(?:\s|$)))/;
// A bulleted line or a checklist line: its indent, bullet, mark and text.
const LIST_ITEM =
  /^([ \t]*)(?:(?:([-*+]) +|• +|\d{1,3}[.)] +)?\[([ xX]?)\](?: +|$)|- +(?=\S))(.*)$/;
// An item that is indented further than this below its parent renders as code.
const MAX_INDENT_STEP = 4;
const LIST_NUMBER = /^(\d+)([.)])(?=\s|$)/;
const LINE_BREAK = /\r\n|[\r\n]/;
// The lookbehind tries each run of spaces once, which keeps the search linear.
const TRAILING_SPACES = /(?<! ) +$/gm;
const HARD_LINE_BREAK = "  \n";
const NO_BREAK_SPACE = "\u00A0";

export const HEADING_DATE_FORMAT = "EEEE d MMMM yyyy, HH:mm";
export const PINNED_SUFFIX = " (pinned)";

function escapeLine(line) {
  return line
    .replace(INLINE_MARKUP, "\\$&")
    .replace(BLOCK_MARKUP, "\\$&")
    .replace(LIST_NUMBER, "$1\\$2")
    .replace(/^Tags:/, "Tags\\:")
    .replace(/^[ \t]+/, (indent) => NO_BREAK_SPACE.repeat(indent.length));
}

/** Returns `{ markdown, indent }`, or null unless `line` is a list item. `previousItem` can be null. */
function formatListItem(line, previousItem) {
  const match = line.match(LIST_ITEM);
  if (!match) return null;
  const [, indentText, bullet = "-", mark, text] = match;
  const maxIndent = previousItem ? previousItem.indent + MAX_INDENT_STEP : 0;
  const indent = Math.min(indentText.replaceAll("\t", "  ").length, maxIndent);
  const checkbox = mark === undefined ? "" : `[${mark || " "}] `;
  const markdown = `${" ".repeat(indent)}${bullet} ${checkbox}${escapeLine(text)}`;
  return { markdown: markdown.trimEnd(), indent };
}

/** Returns Markdown that renders as `text`, line breaks, lists and checklists included. */
export function escapeMarkdown(text) {
  let previousItem = null;
  const parts = text.split(LINE_BREAK).map((rawLine, index) => {
    const line = rawLine.trimEnd();
    const item = formatListItem(line, previousItem);
    // Without an empty line, the text after a list would continue its last item.
    const endsList = previousItem && !item && line !== "";
    const separator = endsList ? "\n\n" : HARD_LINE_BREAK;
    previousItem = item;
    return (index > 0 ? separator : "") + (item?.markdown ?? escapeLine(line));
  });
  return parts.join("");
}

/** Reverses `escapeMarkdown`, for text with LF line endings. */
export function unescapeMarkdown(markdown) {
  return markdown
    .replace(/^( *[-*+] .*\S)\n\n/gm, "$1\n")
    .replace(TRAILING_SPACES, "")
    .replace(/^\u00A0+/gm, (indent) => " ".repeat(indent.length))
    .replace(/\\([!-/:-@[-`{-~])/g, "$1");
}

function formatNote({ createdAt, body, tags, pinnedAt }) {
  const blocks = [
    `## ${format(createdAt, HEADING_DATE_FORMAT)}${pinnedAt ? PINNED_SUFFIX : ""}`,
    escapeMarkdown(body),
  ];
  if (tags.length > 0) blocks.push(`Tags: ${escapeLine(tags.join(", "))}`);
  return `\n${blocks.join("\n\n")}\n`;
}

/** Describes a Markdown file of notes for `writeExportFile`. It has no size limit. */
export function createMarkdownFormat(exportedAt) {
  return {
    name: `lowtide-notes-${toDateKey(exportedAt)}.md`,
    mimeType: "text/markdown",
    header: `# Lowtide notes\n\nExported on ${format(exportedAt, "d MMMM yyyy")}.\n`,
    formatEntry: formatNote,
    separator: "",
    footer: "",
  };
}
