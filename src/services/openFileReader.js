/**
 * Opens an expo-file-system `file` for random access. `readBytes` is synchronous,
 * and returns fewer than `length` bytes only at the end of the file.
 */
export function openFileReader(file, { FileMode }) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}
