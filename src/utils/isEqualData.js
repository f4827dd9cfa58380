/** Compares two values that hold only JSON data, with the same key order. */
export function isEqualData(first, second) {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
