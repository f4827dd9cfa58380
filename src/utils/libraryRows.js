import { toDateKey } from "../domain/dates";
import { isBlank } from "../domain/text";
import { formatCount } from "./formatCount";
import { createGroupRows, createLabelRow } from "./listRows";

function createNoteRow(note, fields) {
  return { type: "note", key: note.id, note, ...fields };
}

function buildDateGroupRows({ page }, { today, dateFormat }) {
  let previousDateKey = null;
  return page.results.flatMap((note) => {
    const dateKey = toDateKey(note.createdAt);
    const row = createNoteRow(note, {
      timeText: dateFormat.formatTime(note.createdAt),
    });
    if (dateKey === previousDateKey) return [row];
    previousDateKey = dateKey;
    return [createLabelRow(dateKey, dateFormat.formatDay(dateKey, today)), row];
  });
}

function buildNoteMatchRows({ page, hasMore }, { today, dateFormat }) {
  const noteCount = page.results.length;
  const title = hasMore
    ? `${noteCount}+ notes`
    : formatCount(noteCount, "note");
  return [
    createLabelRow("notes", title),
    ...page.results.map((note) =>
      createNoteRow(note, {
        query: page.filter.query,
        timeText: dateFormat.formatDay(toDateKey(note.createdAt), today),
      }),
    ),
  ];
}

function buildItemRows({ page }) {
  return [
    createLabelRow("items", "In your planner"),
    ...createGroupRows(page.results, (item) => ({
      type: "item",
      key: item.id,
      item,
      query: page.filter.query,
    })),
  ];
}

function buildCanvasRows(title, { page }) {
  return [
    createLabelRow(title, title),
    ...page.results.map((match) => ({
      type: "canvasMatch",
      key: match.id,
      match,
    })),
  ];
}

function buildNoteRows(notes, context) {
  const isSearch = !isBlank(notes.page.filter.query);
  return (isSearch ? buildNoteMatchRows : buildDateGroupRows)(notes, context);
}

const SECTIONS = [
  { name: "notes", buildRows: buildNoteRows, moreLabel: "Show more notes" },
  {
    name: "items",
    buildRows: buildItemRows,
    moreLabel: "Show more from your planner",
  },
  {
    name: "canvases",
    buildRows: (query) => buildCanvasRows("Canvases", query),
    moreLabel: "Show more canvases",
  },
  {
    name: "nodes",
    buildRows: (query) => buildCanvasRows("On your canvases", query),
    moreLabel: "Show more ideas",
  },
];

/**
 * Flattens `queries`, the `usePagedQuery` result of each section, into rows.
 * The last section pages on scroll through `loadMore`. Earlier sections page
 * through a button, so that what follows them stays reachable.
 */
export function buildLibraryRows(queries, context) {
  const sections = SECTIONS.filter(
    ({ name }) => queries[name].page?.results.length > 0,
  );
  const lastSection = sections.at(-1);
  const rows = sections.flatMap((section) => {
    const query = queries[section.name];
    const sectionRows = section.buildRows(query, context);
    if (!query.hasMore || section === lastSection) return sectionRows;
    const moreRow = {
      type: "more",
      key: `more-${section.name}`,
      label: section.moreLabel,
      onPress: query.loadMore,
    };
    return [...sectionRows, moreRow];
  });
  return { rows, loadMore: queries[lastSection?.name]?.loadMore };
}
