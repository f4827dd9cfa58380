import fs from "node:fs";
import path from "node:path";
import { createBytesReader } from "./createBytesReader";
import { openNodeDatabase } from "./openNodeDatabase";

/** The `openDatabase` and `databaseFiles` services over the files in `directory`. */
export function createNodeStorage(directory) {
  const getPath = (name) => path.join(directory, name);
  return {
    openDatabase: (name) => openNodeDatabase(getPath(name)),
    databaseFiles: {
      listNames: async () => fs.readdirSync(directory),
      renameFile: async (name, newName) =>
        fs.renameSync(getPath(name), getPath(newName)),
      deleteFile: async (name) => fs.unlinkSync(getPath(name)),
      openReader: async (name) =>
        createBytesReader(fs.readFileSync(getPath(name))),
    },
  };
}
