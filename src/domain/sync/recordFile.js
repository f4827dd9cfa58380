import { v5 as createNameBasedUuid } from "uuid";
import { toCanonicalJson } from "../../utils/toCanonicalJson";

const CONTENT_HASH_NAMESPACE = "0b8f6c1e-52d7-4a39-9e64-7c1d3fa2b905";
// The last 12 hexadecimal digits of a UUID contain no version or variant bits.
const CONTENT_HASH_LENGTH = 12;

export function serializeRecord(record) {
  return JSON.stringify(record);
}

/** Equal records share a name; two versions with the same `updatedAt` do not. */
export function getRecordFileName(record) {
  const contentHash = createNameBasedUuid(
    toCanonicalJson(record),
    CONTENT_HASH_NAMESPACE,
  ).slice(-CONTENT_HASH_LENGTH);
  // Encoding keeps a path separator in an imported id out of the name.
  const id = encodeURIComponent(record.id);
  return `${record.type}_${id}_${record.updatedAt}_${contentHash}.json`;
}
