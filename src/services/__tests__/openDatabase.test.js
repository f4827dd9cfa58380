import { createDatabaseOpener } from "../openDatabase";

test("resolves to the connection that the module opens", async () => {
  const connection = { closeAsync: jest.fn() };
  const openDatabase = createDatabaseOpener({
    openDatabaseAsync: async () => connection,
  });

  expect(await openDatabase()).toBe(connection);
});

test("disables the finalization that crashes FTS5 on close", async () => {
  const openDatabaseAsync = jest.fn();

  await createDatabaseOpener({ openDatabaseAsync })();

  expect(openDatabaseAsync).toHaveBeenCalledWith("lowtide.db", {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

test("rejects when the file cannot be opened", async () => {
  const openDatabase = createDatabaseOpener({
    openDatabaseAsync: () => Promise.reject(new Error("unable to open")),
  });

  await expect(openDatabase()).rejects.toThrow("unable to open");
});
