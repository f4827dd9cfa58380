/** A result of `databaseFiles.openReader` over a file that is in memory. */
export function createBytesReader(bytes) {
  return {
    size: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
    close() {},
  };
}
