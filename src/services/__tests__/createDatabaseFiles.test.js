import { createDatabaseFiles } from "../createDatabaseFiles";

function createFiles(fileSystem) {
  return createDatabaseFiles({ fileSystem, directoryPath: "/app data/SQLite" });
}

test("lists nothing before expo-sqlite has created its directory", async () => {
  const Directory = jest.fn(() => ({ exists: false }));

  expect(await createFiles({ Directory }).listNames()).toEqual([]);
  expect(Directory).toHaveBeenCalledWith("file:///app%20data/SQLite");
});

test("reads at the given offset", async () => {
  const handle = { readBytes: (length) => [handle.offset, length] };
  const File = jest.fn(() => ({ open: () => handle }));
  const files = createFiles({ File, FileMode: { ReadOnly: "r" } });

  const reader = await files.openReader("lowtide.db");

  expect(reader.readBytes(4096, 100)).toEqual([4096, 100]);
});
