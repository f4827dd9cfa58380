import { ValidationError } from "../ValidationError";

// Sharing a file on Android takes about six times its size in the Java heap,
// and a large heap is usually 512 MB.
export const MAX_MEGABYTE_COUNT = 70;
export const MAX_FILE_BYTE_COUNT = MAX_MEGABYTE_COUNT * 1e6;

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * Collects the text of an exported file. `append` throws a ValidationError with
 * `tooLargeMessage` once the text would exceed `maxByteCount` in UTF-8.
 */
export function createFileBuffer(maxByteCount, tooLargeMessage) {
  const chunks = [];
  let byteCount = 0;
  return {
    append(chunk) {
      byteCount += countBytes(chunk);
      if (byteCount > maxByteCount) throw new ValidationError(tooLargeMessage);
      chunks.push(chunk);
    },
    getText: () => chunks.join(""),
  };
}
