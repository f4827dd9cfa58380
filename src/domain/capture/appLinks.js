const CAPTURE_LINK = /^lowtide:\/\/\/?capture\/?(?:\?(.*))?$/is;
const RECORD_LINK =
  /^lowtide:\/\/\/?(item|note|canvas)\/([\w-]+)\/?(?:[?#].*)?$/i;
const TEXT_PARAMETER = /(?:^|&)text=(.*)/s;

// One percent-encoded UTF-8 sequence, by the length that its first byte declares.
const ENCODED_CHARACTER =
  /%[0-7][\da-f]|%[cd][\da-f]%[89ab][\da-f]|%e[\da-f](?:%[89ab][\da-f]){2}|%f[0-4](?:%[89ab][\da-f]){3}/gi;

function decodeCharacter(sequence) {
  // SQLite truncates text at a NUL character.
  if (sequence === "%00") return sequence;
  try {
    return decodeURIComponent(sequence);
  } catch {
    return sequence;
  }
}

/** Decodes a query value, and keeps each malformed sequence verbatim. */
function decodeQueryValue(value) {
  return value.replace(/\+/g, " ").replace(ENCODED_CHARACTER, decodeCharacter);
}

/**
 * Returns `{ target: "capture", text }`, `{ target, recordId }` for the targets
 * "item", "note" and "canvas", or null for any other `url`. `text` extends to
 * the end of `url`, so that an unencoded "&" or "#" truncates nothing.
 */
export function parseAppLink(url) {
  const captureMatch = CAPTURE_LINK.exec(url);
  if (captureMatch) {
    const encodedText = TEXT_PARAMETER.exec(captureMatch[1] ?? "")?.[1] ?? "";
    return { target: "capture", text: decodeQueryValue(encodedText) };
  }
  const recordMatch = RECORD_LINK.exec(url);
  return (
    recordMatch && {
      target: recordMatch[1].toLowerCase(),
      recordId: recordMatch[2],
    }
  );
}
