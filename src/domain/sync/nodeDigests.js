import { deriveId } from "../deriveId";

const DIGEST_LENGTH = 8;
// Keeps a canvas's tombstone under `MAX_RECORD_SIZE`. A node beyond it can become
// a needless conflict copy, but only if its own tombstone arrives late.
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
