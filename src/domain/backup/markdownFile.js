import { format } from "date-fns/format";
import { toDateKey } from "../dates";

// An underscore inside a word and an ampersand outside an entity are not markup.
const INLINE_MARKUP = /[\\`*[<~]|&(?=#?\w+;)|(?<![A-Za-z\d])_|_(?![A-Za-z\d])/g;
// A hyphen before a word is left alone: it reads as a list item either way.
const BLOCK_MARKUP = /^(?:[>+=|:]|#(?=#*(?:\s|$))|-(?! \p{L}))/u;
const LIST_NUMBER = /^(\d+)([.)])(?=\s|$)/;
const LINE_BREAK = /\r\n|[\r\n]/;
const HARD_LINE_BREAK = "  \n";
const NO_BREAK_SPACE = "\u00A0";

function escapeLine(line) {
  return line
    .trimEnd()
    .replace(INLINE_MARKUP, "\\$&")
    .replace(BLOCK_MARKUP, "\\$&")
    .replace(LIST_NUMBER, "$1\\$2")
    .replace(/^[ \t]+/, (indent) => NO_BREAK_SPACE.repeat(indent.length));
}

/** Returns Markdown that renders as `text`, line breaks included. */
export function escapeMarkdown(text) {
  return text.split(LINE_BREAK).map(escapeLine).join(HARD_LINE_BREAK);
}

function formatNote({ createdAt, body, tags }) {
  const blocks = [
    `## ${format(createdAt, "EEEE d MMMM yyyy, HH:mm")}`,
    escapeMarkdown(body),
  ];
  if (tags.length > 0) blocks.push(escapeMarkdown(`Tags: ${tags.join(", ")}`));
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
