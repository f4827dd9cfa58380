import { deriveId } from "../deriveId";

const DIGEST_LENGTH = 8;
// Keeps a canvas's tombstone under `MAX_RECORD_SIZE`. A node past this count has no
// digest, so it becomes a needless conflict copy if its own tombstone arrives in a
// later sync than the canvas's.
const MAX_DIGEST_COUNT = 20000;

/** Identifies the current version of a node's text, without revealing the text. */
export function getNodeDigest({ id, fieldVersions }) {
  return deriveId(id, ...(fieldVersions.text?.at(-1) ?? [])).slice(
    -DIGEST_LENGTH,
  );
}

/** What a canvas's tombstone stores about the `nodes` that were deleted with it. */
export function listNodeDigests(nodes) {
  return nodes.slice(0, MAX_DIGEST_COUNT).map(getNodeDigest);
}
