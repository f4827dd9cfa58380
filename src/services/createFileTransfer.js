import { createYielder } from "../utils/createYielder";

// A multiple of 3, so that only the last chunk has base64 padding.
const CHUNK_BYTE_COUNT = 3 * 4096;

async function encodeBase64(text) {
  const bytes = new TextEncoder().encode(text);
  const yieldIfDue = createYielder();
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    chunks.push(btoa(String.fromCharCode.apply(null, chunk)));
    await yieldIfDue();
  }
  return chunks.join("");
}

/** Expo's `fetch` reads file:// URIs on both platforms, but not content:// URIs. */
async function readFileBytes(uri) {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`Reading the picked file gave status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * The `fileTransfer` service. `share` is react-native-share's default export,
 * and `documentPicker` is the expo-document-picker module.
 */
export function createFileTransfer({ share, documentPicker }) {
  return {
    /** Opens the share sheet. Resolves to false when the user cancels. */
    async shareFile({ name, mimeType, text }) {
      const { success } = await share.open({
        // With `url` and `filename`, only Android would append an extension.
        urls: [`data:${mimeType};base64,${await encodeBase64(text)}`],
        filenames: [name],
        type: mimeType,
        // The library's Android FileProvider does not serve the external cache.
        useInternalStorage: true,
        failOnCancel: false,
      });
      return success;
    },

    /**
     * Resolves to `{ name, byteCount, readBytes }`, or null when the user
     * cancels. `byteCount` is null when the file's provider does not report it.
     */
    async pickFile() {
      const { canceled, assets } = await documentPicker.getDocumentAsync({
        // Android providers report JSON files under several MIME types.
        type: "*/*",
        // The copy has a file:// URI.
        copyToCacheDirectory: true,
      });
      if (canceled) return null;
      const [{ name, size, uri }] = assets;
      return {
        name,
        byteCount: size ?? null,
        readBytes: () => readFileBytes(uri),
      };
    },
  };
}
