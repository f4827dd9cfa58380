function sortKeys(_key, value) {
  if (value === null || typeof value !== "object" || Array.isArray(value))
    return value;
  return Object.fromEntries(
    Object.keys(value)
      .sort()
      .map((key) => [key, value[key]]),
  );
}

/** JSON that is equal for equal values, whatever the order of their keys. */
export function toCanonicalJson(value) {
  return JSON.stringify(value, sortKeys);
}
