import { createRandom } from "./random";
import {
  ACTIONS,
  createVocabulary,
  EMOJI,
  INTERNATIONAL_SENTENCES,
  SUBJECTS,
  TAGS,
  TIMES,
} from "./vocabulary";

const HISTORY_MILLISECONDS = 5 * 365 * 24 * 60 * 60 * 1000;
const MAX_GENERATED_LENGTH = 19000;

/**
 * Returns `count` notes `{ body, tags, createdAt }`, oldest first, over the five
 * years before `now`. Equal arguments give equal notes.
 */
export function generateNotes(count, { seed = 1, now = Date.now() } = {}) {
  const random = createRandom(seed);
  const vocabulary = createVocabulary(random);
  const notes = Array.from({ length: count }, () => ({
    body: generateBody(random, vocabulary),
    tags: generateTags(random),
    // Squaring makes recent notes denser than old ones.
    createdAt:
      now - Math.ceil(random.getFraction() ** 2 * HISTORY_MILLISECONDS),
  }));
  return notes.sort((left, right) => left.createdAt - right.createdAt);
}

function generateBody(random, vocabulary) {
  const opening = [ACTIONS, SUBJECTS, TIMES].map(random.pickUniform);
  let body = `${opening.join(" ")}.`;
  let remainingCount = pickSentenceCount(random);
  while (remainingCount > 0 && body.length < MAX_GENERATED_LENGTH) {
    body += random.getBoolean(0.2) ? "\n" : " ";
    body += generateSentence(random, vocabulary);
    remainingCount -= 1;
  }
  if (random.getBoolean(0.06)) {
    body += ` ${random.pickUniform(INTERNATIONAL_SENTENCES)}`;
  }
  if (random.getBoolean(0.08)) body += ` ${random.pickUniform(EMOJI)}`;
  return body;
}

function pickSentenceCount(random) {
  const fraction = random.getFraction();
  if (fraction < 0.7) return random.getInteger(0, 2);
  if (fraction < 0.96) return random.getInteger(3, 8);
  if (fraction < 0.997) return random.getInteger(9, 40);
  return random.getInteger(100, 350);
}

function generateSentence(random, vocabulary) {
  const text = Array.from({ length: random.getInteger(4, 16) }, () =>
    random.pickZipf(vocabulary),
  ).join(" ");
  const terminator = random.getBoolean(0.1) ? "?" : ".";
  return text[0].toUpperCase() + text.slice(1) + terminator;
}

function generateTags(random) {
  const length = random.pickUniform([0, 0, 0, 1, 1, 2, 3]);
  return [...new Set(Array.from({ length }, () => random.pickZipf(TAGS)))];
}
