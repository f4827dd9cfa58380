import { createYielder } from "../../utils/createYielder";
import {
  createView,
  FILE_HEADER_SIZE,
  parseFileHeader,
  parsePage,
  parseTuple,
} from "./pageFormat";

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Reads the b-trees of `file`, which is `{ size, readBytes(offset, length) }`.
 * SQLite itself reads nothing below a damaged header, schema or interior page.
 */
export function createPageReader(file) {
  const { pageSize, schemaVersion } = parseFileHeader(
    file.size < FILE_HEADER_SIZE
      ? new Uint8Array(FILE_HEADER_SIZE)
      : file.readBytes(0, FILE_HEADER_SIZE),
  );
  const pageCount = Math.floor(file.size / pageSize);
  const yieldIfDue = createYielder();

  function readPageBytes(pageNumber) {
    if (!(pageNumber >= 1 && pageNumber <= pageCount)) return null;
    return file.readBytes((pageNumber - 1) * pageSize, pageSize);
  }

  async function readPage(pageNumber) {
    await yieldIfDue();
    const bytes = readPageBytes(pageNumber);
    return bytes && parsePage(bytes, pageNumber === 1 ? FILE_HEADER_SIZE : 0);
  }

  /** A cell's payload, up to its first damaged overflow page. */
  function readPayload({ localPayload, payloadSize, overflowPage }) {
    if (overflowPage === 0 || payloadSize > file.size) return localPayload;
    const chunks = [localPayload];
    let remainingSize = payloadSize - localPayload.length;
    let bytes = readPageBytes(overflowPage);
    while (bytes && remainingSize > 0) {
      const chunk = bytes.subarray(4, 4 + remainingSize);
      const nextPage = createView(bytes).getUint32(0);
      const isLast = chunk.length === remainingSize;
      const hasValidLink = isLast === (nextPage === 0) && nextPage <= pageCount;
      if (!hasValidLink || chunk.every((byte) => byte === 0)) break;
      chunks.push(chunk);
      remainingSize -= chunk.length;
      bytes = readPageBytes(nextPage);
    }
    return concatenateChunks(chunks);
  }

  /**
   * The tuple `{ rowid, values, isComplete }` of each cell of `page` that can be
   * decoded.
   */
  function readTuples(page) {
    return page.cells.flatMap((cell) => {
      const tuple = parseTuple(readPayload(cell), cell.payloadSize);
      return tuple ? [{ ...tuple, rowid: cell.rowid }] : [];
    });
  }

  /** The pages that can be reached from `rootPage`, and the number of their cells. */
  async function walkTree(rootPage) {
    const tree = { pageNumbers: [], cellCount: 0, isDamaged: false };
    const queue = new Set([rootPage]);
    for (const pageNumber of queue) {
      const page = await readPage(pageNumber);
      if (!page || page.isDamaged) tree.isDamaged = true;
      if (!page) continue;
      tree.pageNumbers.push(pageNumber);
      tree.cellCount += page.cells.length;
      for (const childPage of page.childPages) queue.add(childPage);
    }
    return tree;
  }

  return {
    schemaVersion,
    allPageNumbers: Array.from({ length: pageCount }, (_, index) => index + 1),
    readPage,
    readTuples,
    walkTree,
  };
}
