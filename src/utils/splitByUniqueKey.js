/**
 * Splits `values` into arrays in which no key repeats. The first value of each key goes
 * to the first array, its second value to the second array, and so on.
 */
export function splitByUniqueKey(values, getKey) {
  const arrays = [];
  const countByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    const arrayIndex = countByKey.get(key) ?? 0;
    countByKey.set(key, arrayIndex + 1);
    (arrays[arrayIndex] ??= []).push(value);
  }
  return arrays;
}
