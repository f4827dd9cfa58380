/** Returns what `pickFile` resolves to for a file that contains `text`. */
export function createPickedFile({ name = "backup.json", text }) {
  return {
    name,
    byteCount: new TextEncoder().encode(text).length,
    readText: async () => text,
  };
}

/**
 * The `fileTransfer` service in memory. Sharing appends to `files`, and picking
 * returns the last of them, or cancels when there is none.
 */
export function createFakeFileTransfer(files = []) {
  return {
    files,
    async shareFile(file) {
      files.push(file);
      return true;
    },
    async pickFile() {
      return files.length > 0 ? createPickedFile(files.at(-1)) : null;
    },
  };
}
