import { createBytesReader } from "./sqlite/createBytesReader";

/** Returns what `pickFile` resolves to for a file that contains `bytes`, or `text` in UTF-8. */
export function createPickedFile({
  name = "backup.json",
  text,
  bytes = new TextEncoder().encode(text),
}) {
  return {
    name,
    size: bytes.length,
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
    async pickFile() {
      return files.length > 0 ? createPickedFile(files.at(-1)) : null;
    },
    async deleteTemporaryFiles() {},
  };
}
