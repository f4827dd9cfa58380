// Reads a zip through its central directory, so that an entry that is not needed,
// such as a picture, is never read. Offsets are from PKWARE's APPNOTE, section 4.3.

import { inflateSync } from "fflate";
import { computeCrc32 } from "./crc32";
import { ImportError } from "./importErrors";

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const DIRECTORY_END = { signature: 0x06054b50, size: 22 };
const ZIP64_DIRECTORY_END = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const METHOD = { stored: 0, deflated: 8 };

function readBytes(reader, offset, length) {
  if (offset < 0 || offset + length > reader.size)
    throw new ImportError("damagedZip");
  return length === 0 ? new Uint8Array() : reader.readBytes(offset, length);
}

/** Little-endian accessors for `bytes`. */
function createView(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint32 = (offset) => view.getUint32(offset, true);
  return {
    getUint16: (offset) => view.getUint16(offset, true),
    getUint32,
    getUint64: (offset) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32,
  };
}

function readStructure(reader, offset, { signature, size }) {
  const view = createView(readBytes(reader, offset, size));
  if (view.getUint32(0) !== signature) throw new ImportError("damagedZip");
  return view;
}

export function isZipArchive(reader) {
  if (reader.size < 4) return false;
  const signature = createView(reader.readBytes(0, 4)).getUint32(0);
  return [LOCAL_HEADER.signature, DIRECTORY_END.signature].includes(signature);
}

function findDirectory(reader) {
  const tailSize = Math.min(
    reader.size,
    ZIP64_LOCATOR.size + DIRECTORY_END.size + MAX_COMMENT_SIZE,
  );
  const tail = createView(readBytes(reader, reader.size - tailSize, tailSize));
  let index = tailSize - DIRECTORY_END.size;
  while (index >= 0 && tail.getUint32(index) !== DIRECTORY_END.signature)
    index -= 1;
  if (index < 0) throw new ImportError("damagedZip");

  const locatorIndex = index - ZIP64_LOCATOR.size;
  if (
    locatorIndex < 0 ||
    tail.getUint32(locatorIndex) !== ZIP64_LOCATOR.signature
  )
    return {
      entryCount: tail.getUint16(index + 10),
      offset: tail.getUint32(index + 16),
    };
  const directoryEnd = readStructure(
    reader,
    tail.getUint64(locatorIndex + 8),
    ZIP64_DIRECTORY_END,
  );
  return {
    entryCount: directoryEnd.getUint64(32),
    offset: directoryEnd.getUint64(48),
  };
}

/** Replaces each placeholder in `values` with the next number of the zip64 field in `extraBytes`. */
function resolveZip64Values(values, extraBytes) {
  const extra = createView(extraBytes);
  let index = 0;
  while (
    index + 4 <= extraBytes.length &&
    extra.getUint16(index) !== ZIP64_EXTRA_ID
  )
    index += 4 + extra.getUint16(index + 2);
  index += 4;
  return values.map((value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    index += 8;
    if (index > extraBytes.length) throw new ImportError("damagedZip");
    return extra.getUint64(index - 8);
  });
}

/** Converts an MS-DOS date and time, which are local. */
function parseDosTime(date, time) {
  if (date === 0) return null;
  return new Date(
    1980 + (date >> 9),
    ((date >> 5) & 15) - 1,
    date & 31,
    time >> 11,
    (time >> 5) & 63,
    (time & 31) * 2,
  ).getTime();
}

function inflateBytes(bytes, size) {
  try {
    // `out` bounds the memory of an entry that understates its size.
    return inflateSync(bytes, { out: new Uint8Array(size) });
  } catch {
    throw new ImportError("damagedZip");
  }
}

function readEntryBytes(
  reader,
  { flags, method, crc, size, compressedSize, headerOffset },
) {
  if (flags & ENCRYPTED_FLAG) throw new ImportError("encrypted");
  if (!Object.values(METHOD).includes(method))
    throw new ImportError("compression");
  // Deflate never doubles its input, so a larger `compressedSize` is damage. Refusing
  // it keeps a small `size` from causing a huge read.
  if (compressedSize > 2 * size + 1024) throw new ImportError("damagedZip");
  const header = readStructure(reader, headerOffset, LOCAL_HEADER);
  const dataOffset =
    headerOffset +
    LOCAL_HEADER.size +
    header.getUint16(26) +
    header.getUint16(28);
  const data = readBytes(reader, dataOffset, compressedSize);
  const bytes = method === METHOD.stored ? data : inflateBytes(data, size);
  if (computeCrc32(bytes) !== crc) throw new ImportError("damagedZip");
  return bytes;
}

/**
 * Returns `{ entryCount, readEntries }`. `readEntries()` yields each entry as
 * `{ path, size, modifiedAt, readBytes() }`. This function, `readEntries` and
 * `readBytes` throw an ImportError for an archive or entry that cannot be read.
 */
export function openZipArchive(reader) {
  const directory = findDirectory(reader);

  function* readEntries() {
    let { offset } = directory;
    for (let index = 0; index < directory.entryCount; index += 1) {
      const header = readStructure(reader, offset, DIRECTORY_HEADER);
      const [nameSize, extraSize, commentSize] = [28, 30, 32].map(
        header.getUint16,
      );
      const fields = readBytes(
        reader,
        offset + DIRECTORY_HEADER.size,
        nameSize + extraSize,
      );
      const [size, compressedSize, headerOffset] = resolveZip64Values(
        [24, 20, 42].map(header.getUint32),
        fields.subarray(nameSize),
      );
      const location = {
        flags: header.getUint16(8),
        method: header.getUint16(10),
        crc: header.getUint32(16),
        size,
        compressedSize,
        headerOffset,
      };
      yield {
        path: new TextDecoder()
          .decode(fields.subarray(0, nameSize))
          .replaceAll("\\", "/"),
        size,
        modifiedAt: parseDosTime(header.getUint16(14), header.getUint16(12)),
        readBytes: () => readEntryBytes(reader, location),
      };
      offset += DIRECTORY_HEADER.size + nameSize + extraSize + commentSize;
    }
  }

  return { entryCount: directory.entryCount, readEntries };
}
