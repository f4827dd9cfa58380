// Decodes pages as https://www.sqlite.org/fileformat2.html specifies them.

export const FILE_HEADER_SIZE = 100;
const FILE_SIGNATURE = "SQLite format 3\0";
const DEFAULT_PAGE_SIZE = 4096;
const PAGE_SIZES = [4096, 8192, 16384, 32768];

const PAGE_TYPES = {
  2: { isIndex: true, isLeaf: false },
  5: { isIndex: false, isLeaf: false },
  10: { isIndex: true, isLeaf: true },
  13: { isIndex: false, isLeaf: true },
};

// The byte lengths of serial types 0 to 9.
const FIXED_LENGTHS = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const strictDecoder = new TextDecoder("utf-8", {
  fatal: true,
  ignoreBOM: true,
});

export function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** `schemaVersion` is null if the header is damaged. */
export function parseFileHeader(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, 16));
  const view = createView(bytes);
  if (signature !== FILE_SIGNATURE || !PAGE_SIZES.includes(view.getUint16(16)))
    return { pageSize: DEFAULT_PAGE_SIZE, schemaVersion: null };
  return { pageSize: view.getUint16(16), schemaVersion: view.getUint32(60) };
}

function readVarint(view, start) {
  let value = 0;
  for (let offset = start; offset < start + 8; offset += 1) {
    const byte = view.getUint8(offset);
    value = value * 128 + (byte & 0x7f);
    if (byte < 0x80) return { value, end: offset + 1 };
  }
  // Only a nine-byte value can be negative, and it needs all 64 bits.
  let bits = 0n;
  for (let offset = start; offset < start + 8; offset += 1)
    bits = (bits << 7n) | BigInt(view.getUint8(offset) & 0x7f);
  bits = (bits << 8n) | BigInt(view.getUint8(start + 8));
  return { value: Number(BigInt.asIntN(64, bits)), end: start + 9 };
}

/** The number of a payload's bytes that are stored in its cell. */
function getLocalSize(payloadSize, pageSize, isIndex) {
  const getLimit = (share) => Math.floor(((pageSize - 12) * share) / 255) - 23;
  const maxSize = isIndex ? getLimit(64) : pageSize - 35;
  if (payloadSize <= maxSize) return payloadSize;
  const minSize = getLimit(32);
  const size = minSize + ((payloadSize - minSize) % (pageSize - 4));
  return size <= maxSize ? size : minSize;
}

function parseCell(bytes, view, offset, { isIndex, isLeaf }) {
  const childPage = isLeaf ? null : view.getUint32(offset);
  if (!isLeaf && !isIndex) return { childPage };
  const size = readVarint(view, isLeaf ? offset : offset + 4);
  const rowid = isIndex ? null : readVarint(view, size.end);
  const start = (rowid ?? size).end;
  const localSize = getLocalSize(size.value, bytes.length, isIndex);
  return {
    childPage,
    rowid: rowid?.value,
    payloadSize: size.value,
    localPayload: bytes.subarray(start, start + localSize),
    overflowPage:
      localSize < size.value ? view.getUint32(start + localSize) : 0,
  };
}

/**
 * Returns `{ isIndex, childPages, cells, isDamaged }`, or null if `bytes` is not a
 * b-tree page. `cells` has only the cells that hold a payload.
 */
export function parsePage(bytes, headerOffset) {
  const type = PAGE_TYPES[bytes[headerOffset]];
  if (!type) return null;
  const view = createView(bytes);
  const cellCount = view.getUint16(headerOffset + 3);
  const pointerStart = headerOffset + (type.isLeaf ? 8 : 12);
  const pointerEnd = pointerStart + 2 * cellCount;
  if (pointerEnd > bytes.length) return null;

  const page = { ...type, childPages: [], cells: [], isDamaged: false };
  for (let pointer = pointerStart; pointer < pointerEnd; pointer += 2) {
    try {
      const offset = view.getUint16(pointer);
      if (offset < pointerEnd) throw new RangeError("Cell overlaps the header");
      const cell = parseCell(bytes, view, offset, type);
      if (!type.isLeaf) page.childPages.push(cell.childPage);
      if (cell.localPayload) page.cells.push(cell);
    } catch {
      page.isDamaged = true;
    }
  }
  if (!type.isLeaf) page.childPages.push(view.getUint32(headerOffset + 8));
  return page;
}

function decodeValue(serialType, bytes) {
  if (serialType >= 12)
    return serialType % 2 === 0 ? bytes : strictDecoder.decode(bytes);
  if (serialType === 0) return null;
  if (serialType === 7) return createView(bytes).getFloat64(0);
  if (serialType >= 8) return serialType - 8;
  return bytes
    .subarray(1)
    .reduce((sum, byte) => sum * 256 + byte, createView(bytes).getInt8(0));
}

/**
 * Decodes a row's values from SQLite's "record format" into `{ values, isComplete }`,
 * or returns null if `payload` is not in that format. If `payload` is shorter than
 * `payloadSize`, the text that it ends in is truncated, and later values are undefined.
 */
export function parseTuple(payload, payloadSize) {
  const view = createView(payload);
  const values = [];
  try {
    const header = readVarint(view, 0);
    let valueStart = header.value;
    for (let offset = header.end; offset < header.value;) {
      const { value: serialType, end } = readVarint(view, offset);
      const length =
        FIXED_LENGTHS[serialType] ?? Math.floor((serialType - 12) / 2);
      const bytes = payload.subarray(valueStart, valueStart + length);
      if (bytes.length === length) values.push(decodeValue(serialType, bytes));
      else if (serialType > 12 && bytes.length > 0)
        values.push(new TextDecoder().decode(bytes, { stream: true }));
      else values.push(undefined);
      valueStart += length;
      offset = end;
    }
    if (valueStart !== payloadSize) return null;
  } catch {
    return null;
  }
  return { values, isComplete: payload.length === payloadSize };
}
