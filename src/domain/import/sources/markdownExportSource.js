import { parse } from "date-fns/parse";
import {
  HEADING_DATE_FORMAT,
  PINNED_SUFFIX,
  unescapeMarkdown,
} from "../../backup/markdownFile";

export const MARKDOWN_EXPORT_SOURCE = "lowtide";

const HEADER = /^\s*# Lowtide notes\s+Exported on .*/;
const BEFORE_HEADING = /^(?=## \w+ \d+ \w+ \d{4}, \d\d:\d\d)/m;
const SECTION = /^## (\w+ \d+ \w+ \d{4}, \d\d:\d\d)([^]*)$/;
const TAGS_LINE = /\n\nTags: (.*)\s*$/;

export function isMarkdownExport(text) {
  return HEADER.test(text);
}

function parseSection(section) {
  // Text that the user added above the first heading has no date.
  const [, dateText = "", content = section] = section.match(SECTION) ?? [];
  const isPinned = content.startsWith(PINNED_SUFFIX);
  const markdown = isPinned ? content.slice(PINNED_SUFFIX.length) : content;
  return {
    source: MARKDOWN_EXPORT_SOURCE,
    key: dateText,
    body: unescapeMarkdown(markdown.replace(TAGS_LINE, "")),
    createdAt: parse(dateText, HEADING_DATE_FORMAT, 0).getTime(),
    labels: unescapeMarkdown(markdown.match(TAGS_LINE)?.[1] ?? "").split(", "),
    isPinned,
  };
}

/** Yields the source notes of Lowtide's own Markdown export. */
export function* parseMarkdownExport(text) {
  const content = text.replace(/\r\n?/g, "\n").replace(HEADER, "").trim();
  for (const section of content.split(BEFORE_HEADING))
    yield parseSection(section);
}
