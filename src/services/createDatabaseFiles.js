import { openFileReader } from "./openFileReader";

/** The files in expo-sqlite's directory. `fileSystem` is expo-file-system. */
export function createDatabaseFiles({ fileSystem, directoryPath }) {
  const { Directory, File } = fileSystem;
  const directoryUri = `file://${encodeURI(directoryPath)}`;
  const getFile = (name) => new File(directoryUri, name);

  return {
    async listNames() {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    renameFile: async (name, newName) => getFile(name).rename(newName),
    deleteFile: async (name) => getFile(name).delete(),

    /** No connection to `name` may be open: closing a handle drops its POSIX locks. */
    openReader: async (name) => openFileReader(getFile(name), fileSystem),
  };
}
