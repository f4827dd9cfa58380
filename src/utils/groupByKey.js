/** Maps each result of `getKey` to its `values`, both in their original order. */
export function groupByKey(values, getKey) {
  const valuesByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, []);
    valuesByKey.get(key).push(value);
  }
  return valuesByKey;
}
