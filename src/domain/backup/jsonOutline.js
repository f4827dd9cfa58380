// Splits a JSON object of any size into parts that JSON.parse can take one at a
// time. A streaming parser would build each value in JavaScript, which is slow
// without a JIT. The delimiters are ASCII, so no part ends inside a character.

const [QUOTE, BACKSLASH, COMMA] = [0x22, 0x5c, 0x2c];
const [OPEN_BRACKET, CLOSE_BRACKET] = [0x5b, 0x5d];
const [OPEN_BRACE, CLOSE_BRACE] = [0x7b, 0x7d];
// The nesting depth of the elements of an array that is a property of the root.
const ELEMENT_DEPTH = 2;

/**
 * Call `scanBytes` with each chunk of a file in order, and then `getOutline`. A
 * range is `{ start, end }` in bytes, and the outline has:
 * - `arrays`: for each array property, ranges of whole comma-separated elements,
 *   each split at the first element boundary after `rangeByteCount` bytes;
 * - `envelopeRanges`: the text before, between and after those arrays' contents.
 *
 * It checks no syntax. Invalid JSON gives parts that JSON.parse rejects.
 */
export function createJsonScanner(rangeByteCount) {
  const arrays = [];
  const envelopeRanges = [];
  let state = { depth: 0, isInString: false, skipCount: 0 };
  let isInArray = false;
  let rangeStart = 0;
  let chunkOffset = 0;

  function endRange(end, nextStart) {
    const ranges = isInArray ? arrays.at(-1) : envelopeRanges;
    ranges.push({ start: rangeStart, end });
    rangeStart = nextStart;
  }

  function handleDelimiter(byte, offset) {
    if (byte === OPEN_BRACKET) {
      endRange(offset + 1, offset + 1);
      arrays.push([]);
      isInArray = true;
    } else if (isInArray && byte !== COMMA) {
      endRange(offset, offset);
      isInArray = false;
    } else if (isInArray && offset - rangeStart >= rangeByteCount) {
      endRange(offset, offset + 1);
    }
  }

  return {
    scanBytes(bytes) {
      // Local variables, because this loop runs once for each byte.
      let { depth, isInString } = state;
      let index = state.skipCount;
      const { length } = bytes;
      for (; index < length; index += 1) {
        const byte = bytes[index];
        if (byte < QUOTE) continue;
        if (byte === QUOTE) isInString = !isInString;
        else if (isInString) {
          if (byte === BACKSLASH) index += 1;
        } else if (byte === OPEN_BRACE) depth += 1;
        else if (byte === OPEN_BRACKET || byte === COMMA) {
          if (byte === OPEN_BRACKET) depth += 1;
          if (depth === ELEMENT_DEPTH)
            handleDelimiter(byte, chunkOffset + index);
        } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
          if (depth === ELEMENT_DEPTH)
            handleDelimiter(byte, chunkOffset + index);
          depth -= 1;
        }
      }
      state = { depth, isInString, skipCount: index - length };
      chunkOffset += length;
    },

    /** The size of the range that has not ended yet. */
    getPendingByteCount: () => chunkOffset - rangeStart,

    /** Returns null if the file ended inside an array. */
    getOutline() {
      if (isInArray) return null;
      const lastRange = { start: rangeStart, end: chunkOffset };
      return { arrays, envelopeRanges: [...envelopeRanges, lastRange] };
    },
  };
}
