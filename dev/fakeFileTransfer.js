import { createBytesReader } from "./sqlite/createBytesReader";

/** Returns a result of `pickFiles`: a file that contains `bytes`, or `text` in UTF-8. */
export function createPickedFile({
  name = "backup.json",
  text,
  bytes = new TextEncoder().encode(text),
}) {
  return {
    name,
    size: bytes.length,
    modifiedAt: null,
    openReader: async () => createBytesReader(bytes),
    discard() {},
  };
}

/**
 * The `fileTransfer` service in memory. Sharing appends `{ name, mimeType, text }`
 * to `files`, and picking returns the last of them, or cancels when there is none.
 */
export function createFakeFileTransfer(files = []) {
  return {
    files,
    createExportFile({ name, mimeType }) {
      let text = "";
      return {
        writeBytes(bytes) {
          text += new TextDecoder().decode(bytes);
        },
        async share() {
          files.push({ name, mimeType, text });
        },
        discard() {},
      };
    },
    async pickFiles() {
      return files.slice(-1).map(createPickedFile);
    },
    async deleteTemporaryFiles() {},
  };
}
