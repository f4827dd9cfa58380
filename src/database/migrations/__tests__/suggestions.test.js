import { openNodeDatabase } from "../../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { SCHEMA_1 } from "../schema1";

test.each([
  ["You wrote #garden", "hashtag", null],
  ["Like your other garden notes", "classifier", null],
  ["Mentions garden, one of your tags", "tagName", null],
  ["Mentions seeds and compost", "repeatedWord", null],
  ["Looks like gardening", "topic", "garden"],
  ["Looks like shopping", "topic", "shopping"],
  ["Suggested by on-device AI", "ai", null],
])(
  "a rejection with the reason %j gets source %j and reason %j",
  async (wording, source, reason) => {
    const connection = await openNodeDatabase();
    await connection.execAsync(`${SCHEMA_1};
    INSERT INTO suggestions VALUES ('a', 'tag', 'note', 'rejected', 1, 0, '${wording}', 'garden');
    PRAGMA user_version = 1`);

    const database = await createTestDatabase({ connection });

    expect(await listRows(database, "suggestions")).toMatchObject([
      { proposed: "garden", status: "rejected", source, reason },
    ]);
  },
);
