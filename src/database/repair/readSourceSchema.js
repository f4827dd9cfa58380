const SCHEMA_PAGE = 1;

function isSchemaTuple({ values }) {
  return (
    values.length === 5 &&
    ["table", "index"].includes(values[0]) &&
    typeof values[3] === "number"
  );
}

/** The b-tree of each table and index whose `sqlite_schema` row is readable, by name. */
export async function readSourceSchema(reader) {
  const schemaTree = await reader.walkTree(SCHEMA_PAGE);
  const pageNumbers = schemaTree.isDamaged
    ? reader.allPageNumbers
    : schemaTree.pageNumbers;
  const treesByName = new Map([["sqlite_schema", schemaTree]]);
  for (const pageNumber of pageNumbers) {
    const page = await reader.readPage(pageNumber);
    if (!page || page.isIndex) continue;
    for (const { values } of reader.readTuples(page).filter(isSchemaTuple)) {
      const [, name, , rootPage] = values;
      // A virtual table has no b-tree.
      if (rootPage > 0) treesByName.set(name, await reader.walkTree(rootPage));
    }
  }
  return treesByName;
}
