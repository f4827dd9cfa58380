/** Returns what `pickFile` resolves to for a file that contains `bytes`, or `text` in UTF-8. */
export function createPickedFile({
  name = "backup.json",
  text,
  bytes = new TextEncoder().encode(text),
}) {
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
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
