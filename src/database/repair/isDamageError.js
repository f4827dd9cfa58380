// SQLITE_CORRUPT and SQLITE_NOTADB. Android's driver does not report usable codes.
const DAMAGE_MESSAGE =
  /disk image is malformed|malformed database schema|not a database|unsupported file format|fts5: corrupt|invalid fts5 file format|vtable constructor failed/;

export function isDamageError(error) {
  return DAMAGE_MESSAGE.test(error?.message);
}
