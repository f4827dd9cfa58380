/**
 * Streams a file in `format` to disk. `visitEntries(writeEntries)` supplies its
 * entries a page at a time. Resolves to the file, which the caller shares or
 * discards, or to null when there are no entries. A failure leaves no file.
 */
export async function writeExportFile(fileTransfer, format, visitEntries) {
  const file = fileTransfer.createExportFile(format);
  let byteCount = 0;
  let entryCount = 0;

  function writeText(text) {
    const bytes = new TextEncoder().encode(text);
    byteCount += bytes.length;
    format.assertSize?.(byteCount);
    if (bytes.length > 0) file.writeBytes(bytes);
  }

  function writeEntries(entries) {
    if (entries.length === 0) return;
    const text = entries.map(format.formatEntry).join(format.separator);
    writeText(entryCount > 0 ? format.separator + text : text);
    entryCount += entries.length;
  }

  try {
    writeText(format.header);
    await visitEntries(writeEntries);
    writeText(format.footer);
  } catch (error) {
    file.discard();
    throw error;
  }
  if (entryCount > 0) return file;
  file.discard();
  return null;
}
