const MAX_ENTRY_COUNT = 50;

// An error's message can quote a note, so only its identifiers are kept.
const IDENTIFIER = /^[A-Za-z][\w.-]{0,63}$|^\d{1,5}$/;

// expo-sqlite gives every failure one `code`, and names the cause only in the message.
const SQLITE_CODES_BY_PHRASE = {
  "disk is full": "SQLITE_FULL",
  "disk image is malformed": "SQLITE_CORRUPT",
  "not a database": "SQLITE_NOTADB",
  "database is locked": "SQLITE_BUSY",
  "disk I/O error": "SQLITE_IOERR",
  "unable to open database": "SQLITE_CANTOPEN",
  "readonly database": "SQLITE_READONLY",
  "constraint failed": "SQLITE_CONSTRAINT",
};

function getSqliteCode(message) {
  const phrase = Object.keys(SQLITE_CODES_BY_PHRASE).find((knownPhrase) =>
    message.includes(knownPhrase),
  );
  return SQLITE_CODES_BY_PHRASE[phrase];
}

const isIdentifier = (value) =>
  value !== undefined && value !== null && IDENTIFIER.test(value);

/** The name and codes of `error` and of its cause, without any text from their messages. */
function listIdentifiers(error) {
  if (!error) return [];
  const { name, reason, code, status, message, cause } = error;
  return [
    name,
    reason,
    code,
    status,
    getSqliteCode(String(message)),
    ...listIdentifiers(cause),
  ].filter(isIdentifier);
}

/**
 * `entries`, latest first, after `error` occurred in `step` at `now`. An entry is
 * `{ step, codes, count, occurredAt }`, and a repeated error adds to its `count`.
 */
export function addErrorEntry(entries, { step, error, now }) {
  const codes = [...new Set(listIdentifiers(error))].join(" ") || "unknown";
  const repeated = entries.find(
    (entry) => entry.step === step && entry.codes === codes,
  );
  return [
    { step, codes, count: (repeated?.count ?? 0) + 1, occurredAt: now },
    ...entries.filter((entry) => entry !== repeated),
  ].slice(0, MAX_ENTRY_COUNT);
}
