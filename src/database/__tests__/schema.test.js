import { createTestDatabase } from "../../../test/createTestDatabase";
import { ENTITIES } from "../entities";
import { listColumns } from "../recordStorage";

test.each(ENTITIES)(
  "the columns of $table equal its definition",
  async (entity) => {
    const database = await createTestDatabase();

    const columns = await database.read((transaction) =>
      transaction.getAll("SELECT name FROM pragma_table_info(?)", [
        entity.table,
      ]),
    );

    expect(columns.map(({ name }) => name).sort()).toEqual(
      listColumns(entity).sort(),
    );
  },
);
