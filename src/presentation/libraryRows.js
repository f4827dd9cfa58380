import { toDateKey } from "../domain/dates";
import { isBlank } from "../domain/text";
import { formatCount } from "./formatCount";
import { createGroupRows, createLabelRow } from "./listRows";
import { formatSearchNotice } from "./searchText";

function createNoteRow(note, fields) {
  return { type: "note", key: note.id, note, ...fields };
}

function buildDateGroupRows(notes, { today, dateFormat }) {
  let previousDateKey = null;
  return notes.flatMap((note) => {
    const dateKey = toDateKey(note.createdAt);
    const row = createNoteRow(note, {
      timeText: dateFormat.formatTime(note.createdAt),
    });
    if (dateKey === previousDateKey) return [row];
    previousDateKey = dateKey;
    return [createLabelRow(dateKey, dateFormat.formatDay(dateKey, today)), row];
  });
}

function buildPinnedRows(notes, { today, dateFormat }) {
  return [
    createLabelRow("pinned", "Pinned"),
    ...notes.map((note) =>
      createNoteRow(note, {
        timeText: dateFormat.formatDay(toDateKey(note.createdAt), today),
      }),
    ),
  ];
}

function buildNoteRows(notes, context) {
  const { query, hasMore, today, dateFormat } = context;
  if (isBlank(query)) return buildDateGroupRows(notes, context);
  return [
    createLabelRow(
      "notes",
      hasMore ? `${notes.length}+ notes` : formatCount(notes.length, "note"),
    ),
    ...notes.map((note) =>
      createNoteRow(note, {
        timeText: dateFormat.formatDay(toDateKey(note.createdAt), today),
      }),
    ),
  ];
}

function buildItemRows(items, { highlightedQuery }) {
  return [
    createLabelRow("items", "In your planner"),
    ...createGroupRows(items, (item) => ({
      type: "item",
      key: item.id,
      item,
      query: highlightedQuery,
    })),
  ];
}

function buildCanvasRows(title, matches) {
  return [
    createLabelRow(title, title),
    ...matches.map((match) => ({ type: "canvasMatch", key: match.id, match })),
  ];
}

const SECTIONS = {
  pinned: { buildRows: buildPinnedRows },
  notes: { buildRows: buildNoteRows, moreLabel: "Show more notes" },
  items: { buildRows: buildItemRows, moreLabel: "Show more from your planner" },
  canvases: {
    buildRows: (matches) => buildCanvasRows("Canvases", matches),
    moreLabel: "Show more canvases",
  },
  nodes: {
    buildRows: (matches) => buildCanvasRows("On your canvases", matches),
  },
};

/** Flattens a `readLibraryPage` page into rows. `context` is `{ today, dateFormat }`. */
export function buildLibraryRows(page, context) {
  const { results, nextCursor, truncatedSections, filter, approximation } =
    page;
  const query = approximation?.query ?? filter.query;
  const rows = Object.entries(SECTIONS).flatMap(
    ([section, { buildRows, moreLabel }]) => {
      const matches = results
        .filter((result) => result.section === section)
        .map((result) => result.match);
      if (matches.length === 0) return [];
      const isTruncated = truncatedSections.includes(section);
      const sectionRows = buildRows(matches, {
        ...context,
        query,
        highlightedQuery: page.highlightedQuery,
        hasMore: isTruncated || nextCursor?.section === section,
      });
      return isTruncated
        ? [
            ...sectionRows,
            { type: "more", key: `more-${section}`, section, label: moreLabel },
          ]
        : sectionRows;
    },
  );
  const message = formatSearchNotice(page);
  if (message === null) return rows;
  return [{ type: "notice", key: "notice", message }, ...rows];
}
