/** Splits `values` into arrays without a repeated key. Array `n` has value `n` of each key. */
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
