import { find as findLinks } from "linkifyjs";

/** Returns `text` with a space in place of each web or email address. */
export function removeAddresses(text) {
  return findLinks(text).reduceRight(
    (rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`,
    text,
  );
}
