import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

/**
 * expo-document-picker with `copyToCacheDirectory: false`. The user picks
 * `selection`, which is `{ name, content, size }`, or cancels when it is null.
 * iOS returns a copy in the temporary directory, and Android a content:// URI.
 */
export function createDocumentPickerStub(platform, fileSystem) {
  function createUri({ name, content }) {
    if (platform === "android") {
      const uri = `content://documents/${encodeURIComponent(name)}`;
      fileSystem.documents.set(uri, content);
      return uri;
    }
    const copyPath = path.join(fileSystem.temporaryPath, name);
    fs.writeFileSync(copyPath, content);
    return pathToFileURL(copyPath).href;
  }

  const stub = {
    selection: null,
    async getDocumentAsync({ copyToCacheDirectory = true }) {
      if (copyToCacheDirectory)
        throw new Error("The stub requires copyToCacheDirectory: false");
      if (!stub.selection) return { canceled: true, assets: null };
      const { name, content } = stub.selection;
      const { size = new Blob([content]).size } = stub.selection;
      const uri = createUri(stub.selection);
      return { canceled: false, assets: [{ name, size, uri }] };
    },
  };
  return stub;
}
