import { createDatabaseOpener } from "../createDatabaseOpener";

test("disables the finalization that crashes FTS5 on close", async () => {
  const openDatabaseAsync = jest.fn();

  await createDatabaseOpener({ openDatabaseAsync })("lowtide.db");

  expect(openDatabaseAsync).toHaveBeenCalledWith("lowtide.db", {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});
