/** The bodies that contain `text`, of the notes created from `start` until before `end`, deleted or not. */
export async function listBodiesInPeriod(transaction, start, end, text) {
  const rows = await transaction.getAll(
    "SELECT body FROM notes WHERE sortKey >= ? AND sortKey < ? AND instr(body, ?) > 0",
    [start, end, text],
  );
  return rows.map(({ body }) => body);
}
