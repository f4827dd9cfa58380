import { extractKeywords, stemWord } from "../../search/keywords";

export const MAX_TEXT_LENGTH = 240;
/** Truncation matches "postgres" with "postgresql". */
const MAX_STEM_LENGTH = 6;
const MAX_TAGS_PER_EXAMPLE = 5;
/** A word of a tag's name counts as this many notes with the word and the tag. */
const TAG_NAME_WEIGHT = 10;

// `stemWord` reduces "cakes" to "cak" and "parties" to "part", so a singular must lose
// its final vowel to match.
const FINAL_VOWEL = /(?<=[a-z]{3})[ey]$/;

/** The distinct stemmed keywords at the start of `text`, in order. */
export function extractTerms(text) {
  const keywords = extractKeywords(text.slice(0, MAX_TEXT_LENGTH));
  const stems = keywords.map(({ term }) =>
    stemWord(term).replace(FINAL_VOWEL, "").slice(0, MAX_STEM_LENGTH),
  );
  return [...new Set(stems)];
}

export function createTermModel() {
  return {
    terms: new Map(),
    tags: new Map(),
    taggedCount: 0,
    untaggedCount: 0,
  };
}

export function addCount(counts, key, amount) {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

function countTerm(model, term, tags, amount) {
  let counts = model.terms.get(term);
  if (!counts) {
    counts = { tagged: 0, untagged: 0, byTag: new Map() };
    model.terms.set(term, counts);
  }
  if (tags.length === 0) counts.untagged += amount;
  else counts.tagged += amount;
  for (const tag of tags) addCount(counts.byTag, tag, amount);
}

function registerTag(model, tag) {
  const nameTerms = extractTerms(tag);
  model.tags.set(tag, { nameTerms, noteCount: 0, sharedNoteCounts: new Map() });
  for (const term of nameTerms) {
    countTerm(model, term, [tag], TAG_NAME_WEIGHT);
  }
}

export function createExample({ body, tags }) {
  return {
    terms: extractTerms(body),
    tags: tags.slice(0, MAX_TAGS_PER_EXAMPLE),
  };
}

/** Adds an example to `model` when `amount` is 1, and removes it when -1. */
export function countExample(model, { terms, tags }, amount) {
  if (tags.length === 0) model.untaggedCount += amount;
  else model.taggedCount += amount;
  for (const tag of tags) {
    if (!model.tags.has(tag)) registerTag(model, tag);
    const counts = model.tags.get(tag);
    counts.noteCount += amount;
    for (const other of tags) addCount(counts.sharedNoteCounts, other, amount);
  }
  for (const term of terms) countTerm(model, term, tags, amount);
}
