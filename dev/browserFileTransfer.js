import { createBytesReader } from "./sqlite/createBytesReader";

/** The `fileTransfer` service in a browser: a download and a file input. */
export function createBrowserFileTransfer() {
  return {
    createExportFile({ name, mimeType }) {
      const chunks = [];
      return {
        writeBytes: (bytes) => chunks.push(bytes),
        async share() {
          const link = document.createElement("a");
          link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
          link.download = name;
          link.click();
          URL.revokeObjectURL(link.href);
        },
        discard() {},
      };
    },

    pickFile() {
      return new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.addEventListener("cancel", () => resolve(null));
        input.addEventListener("change", () => {
          const [file] = input.files;
          resolve({
            name: file.name,
            size: file.size,
            openReader: async () =>
              createBytesReader(new Uint8Array(await file.arrayBuffer())),
            discard() {},
          });
        });
        input.click();
      });
    },

    async deleteTemporaryFiles() {},
  };
}
