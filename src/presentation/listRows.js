// Builders for the rows of a `ScreenList`.

export function createLabelRow(key, title) {
  return { type: "label", key: `label-${key}`, title };
}

/** Maps `entries` to rows that know their position within one `GroupRow` card. */
export function createGroupRows(entries, createRow = (row) => row) {
  return entries.map((entry, index) => ({
    ...createRow(entry),
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}
