import { runInTransaction } from "../createDatabase";
import { TABLE } from "../events";
import { NewerSchemaError } from "../initializeDatabase";
import { MIGRATIONS } from "../migrations";
import { createPageReader } from "./createPageReader";
import { readSourceSchema } from "./readSourceSchema";
import { listTableLayouts, matchesLayout, toRow } from "./tableLayouts";

const REJECTED_ROW_MESSAGE = /constraint failed|datatype mismatch/;

/**
 * The schema version of a file whose header is damaged: the latest version that
 * introduced one of the tables or indexes in `treesByName`.
 */
function inferSchemaVersion(treesByName) {
  const getFirstVersion = (name) =>
    MIGRATIONS.findIndex((sql) =>
      [`TABLE ${name} `, `INDEX ${name} `].some((text) => sql.includes(text)),
    ) + 1;
  return Math.max(1, ...[...treesByName.keys()].map(getFirstVersion));
}

async function createSchema(connection, schemaVersion) {
  let layouts = [];
  for (const sql of MIGRATIONS.slice(0, schemaVersion)) {
    await connection.execAsync(sql);
    layouts = await listTableLayouts(connection, layouts);
  }
  await connection.execAsync(`PRAGMA user_version = ${schemaVersion}`);
  return layouts;
}

/** Resolves to false if the row violates a constraint. */
async function insertRow(connection, table, row) {
  const columns = Object.keys(row);
  try {
    await connection.runAsync(
      `REPLACE INTO "${table}" ("${columns.join('", "')}")
       VALUES (${columns.map(() => "?").join(", ")})`,
      Object.values(row),
    );
    return true;
  } catch (error) {
    if (REJECTED_ROW_MESSAGE.test(error.message)) return false;
    throw error;
  }
}

/**
 * Returns `{ pageNumber, possibleLayouts }` for each page, with the layouts that its
 * rows can have.
 */
function listPageSources(reader, treesByName, layouts) {
  const reachablePages = new Set(
    [...treesByName.values()].flatMap((tree) => tree.pageNumbers),
  );
  const damagedLayouts = layouts.filter(
    ({ name }) => treesByName.get(name)?.isDamaged ?? true,
  );
  // secure_delete zeroes free pages, so an unreachable b-tree page holds live rows.
  const unreachableSources = reader.allPageNumbers
    .filter((pageNumber) => !reachablePages.has(pageNumber))
    .map((pageNumber) => ({ pageNumber, possibleLayouts: damagedLayouts }));
  const reachableSources = layouts.flatMap((layout) =>
    (treesByName.get(layout.name)?.pageNumbers ?? []).map((pageNumber) => ({
      pageNumber,
      possibleLayouts: [layout],
    })),
  );
  return [...unreachableSources, ...reachableSources];
}

/** A table's row count before the damage, from its own tree or its unique index, or null. */
function getExpectedCount(treesByName, table) {
  const intactTree = [table, `sqlite_autoindex_${table}_1`]
    .map((name) => treesByName.get(name))
    .find((tree) => tree && !tree.isDamaged);
  return intactTree?.cellCount ?? null;
}

/**
 * Gives the empty database `connection` the schema version and the readable rows of
 * `file`. Resolves to `{ expectedCounts, copiedTables, fragments }`, where a fragment
 * is the `{ body, createdAt }` of a note whose end is unreadable.
 */
export async function copyReadableRows(file, connection) {
  const reader = createPageReader(file);
  const treesByName = await readSourceSchema(reader);
  const schemaVersion = reader.schemaVersion || inferSchemaVersion(treesByName);
  if (schemaVersion > MIGRATIONS.length)
    throw new NewerSchemaError(schemaVersion);
  const copiedTables = new Set();
  const fragments = [];

  async function copyPage({ pageNumber, possibleLayouts }) {
    const page = await reader.readPage(pageNumber);
    if (!page) return;
    for (const tuple of reader.readTuples(page)) {
      const layout = possibleLayouts.find(
        (possibleLayout) =>
          possibleLayout.isIndex === page.isIndex &&
          matchesLayout(possibleLayout, tuple),
      );
      if (!layout) continue;
      const row = toRow(layout, tuple);
      if (tuple.isComplete && (await insertRow(connection, layout.name, row)))
        copiedTables.add(layout.name);
      else if (layout.name === TABLE.notes && row.body && !row.deletedAt)
        fragments.push({ body: row.body, createdAt: row.createdAt });
    }
  }

  await connection.execAsync("PRAGMA secure_delete = ON");
  return runInTransaction(connection, async () => {
    const layouts = await createSchema(connection, schemaVersion);
    for (const source of listPageSources(reader, treesByName, layouts))
      await copyPage(source);
    const expectedCounts = Object.fromEntries(
      layouts.map(({ name }) => [name, getExpectedCount(treesByName, name)]),
    );
    return { expectedCounts, copiedTables, fragments };
  });
}
