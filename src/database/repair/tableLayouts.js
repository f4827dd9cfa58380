// A layout says how a table's rows are stored:
// `{ name, isIndex, columns, columnCounts }`. `isIndex` is true for a WITHOUT ROWID
// table, which SQLite stores as an index b-tree. `columns` is in storage order.
// `columnCounts` has the table's column count in each schema version, because ADD
// COLUMN leaves existing rows as they are.

const VIRTUAL_COLUMN = 2;

const TYPE_CHECKS = {
  TEXT: (value) => typeof value === "string",
  INTEGER: (value) => typeof value === "number",
  REAL: (value) => typeof value === "number",
};

async function listStoredColumns(connection, { name, isIndex }) {
  const columns = await connection.getAllAsync(
    `SELECT name, type, "notnull" AS isRequired, pk AS keyIndex, hidden AS isGenerated
     FROM pragma_table_xinfo(?) WHERE hidden != ${VIRTUAL_COLUMN}
     ORDER BY ${isIndex ? "pk = 0, pk, cid" : "cid"}`,
    [name],
  );
  const keyCount = columns.filter((column) => column.keyIndex > 0).length;
  return columns.map((column) => ({
    ...column,
    isRowid:
      !isIndex &&
      keyCount === 1 &&
      column.keyIndex === 1 &&
      column.type === "INTEGER",
  }));
}

/**
 * The layouts of the ordinary tables in `connection`. `previousLayouts` is the result
 * for the previous schema version.
 */
export async function listTableLayouts(connection, previousLayouts) {
  const tables = await connection.getAllAsync(
    `SELECT name, wr AS isIndex FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite_%'`,
    [],
  );
  const layouts = [];
  for (const { name, isIndex } of tables) {
    const columns = await listStoredColumns(connection, { name, isIndex });
    const previous = previousLayouts.find((layout) => layout.name === name);
    const columnCounts = [...(previous?.columnCounts ?? []), columns.length];
    layouts.push({ name, isIndex: isIndex === 1, columns, columnCounts });
  }
  return layouts;
}

/** Whether `tuple` has the width and the value types of a row of `layout`. */
export function matchesLayout({ columns, columnCounts }, { values }) {
  return (
    columnCounts.includes(values.length) &&
    values.every((value, index) => {
      const { type, isRequired, isRowid } = columns[index];
      if (isRowid) return value === null;
      if (value === undefined) return true;
      if (value === null) return !isRequired;
      return TYPE_CHECKS[type]?.(value) ?? true;
    })
  );
}

/** The values of `tuple` by column name. */
export function toRow({ columns }, { rowid, values }) {
  return Object.fromEntries(
    columns
      .slice(0, values.length)
      .flatMap(({ name, isRowid, isGenerated }, index) =>
        isGenerated ? [] : [[name, isRowid ? rowid : values[index]]],
      ),
  );
}
