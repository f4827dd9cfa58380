import { createHash } from "node:crypto";
import { v4 as createUuid } from "uuid";

let seed = "";
let idCount = 0;

/** Starts the sequence of ids that belongs to the string `nextSeed`. */
export function setIdSeed(nextSeed) {
  seed = nextSeed;
  idCount = 0;
}

/** Returns a UUID that is unordered like a random one, and equal in every run. */
export function createSeededId() {
  idCount += 1;
  const random = createHash("sha256").update(`${seed} ${idCount}`).digest();
  return createUuid({ random });
}
