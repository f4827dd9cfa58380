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

    pickFiles() {
      return new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.multiple = true;
        input.addEventListener("cancel", () => resolve([]));
        input.addEventListener("change", () => {
          resolve(
            [...input.files].map((file) => ({
              name: file.name,
              size: file.size,
              modifiedAt: file.lastModified,
              openReader: async () =>
                createBytesReader(new Uint8Array(await file.arrayBuffer())),
              discard() {},
            })),
          );
        });
        input.click();
      });
    },

    async deleteTemporaryFiles() {},
  };
}
