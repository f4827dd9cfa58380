/** The `fileTransfer` service in a browser: a download and a file input. */
export function createBrowserFileTransfer() {
  return {
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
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
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          });
        });
        input.click();
      });
    },
  };
}
