/** Returns the set of the whitespace-separated words in `lists`. */
export function createWordSet(...lists) {
  return new Set(lists.join(" ").trim().split(/\s+/));
}
