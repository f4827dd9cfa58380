import { strToU8, zipSync } from "fflate";

export const KEEP_CREATED_AT = Date.UTC(2019, 2, 5, 12);

/** The JSON text of a Google Keep note. */
export function createKeepNote(fields) {
  return JSON.stringify({
    title: "",
    userEditedTimestampUsec: KEEP_CREATED_AT * 1000,
    ...fields,
  });
}

/** The bytes of a zip. `textsByPath` holds its entries, and `options` are fflate's. */
export function createZip(textsByPath, options) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  return zipSync(Object.fromEntries(entries), options);
}
