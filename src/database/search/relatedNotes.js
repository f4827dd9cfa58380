import { removeAddresses } from "../../domain/search/addresses";
import { extractKeywords, stemWord } from "../../domain/search/keywords";
import { matchesClauses } from "../../domain/search/match";
import { addNoteRows, toNoteCard } from "../notes/noteCards";
import { getNote } from "../notes/noteRepository";
import { rankByKeywords } from "./keywordRanking";

const RELATED_NOTE_COUNT = 3;
const ANALYZED_NOTE_COUNT = 12;
const ANALYZED_TEXT_LENGTH = 1000;

// Two rare words are enough, as is one rare word with a shared tag.
const MIN_EVIDENCE = 1.6;
const SHARED_TAG_EVIDENCE = 0.7;
// A note longer than this shares more words by chance, so it needs more evidence.
const SHORT_NOTE_LENGTH = 300;

/** Longer words first, since they tend to be rarer and only some are looked up. */
function listKeywords(body) {
  const terms = extractKeywords(
    removeAddresses(body.slice(0, ANALYZED_TEXT_LENGTH)),
  )
    .map(({ term }) => stemWord(term))
    .filter((term) => term.length > 2 && !/^\d+$/.test(term))
    .sort((left, right) => right.length - left.length);
  return [...new Set(terms)].map((term) => ({
    clause: [{ terms: term.split(" "), isPrefix: true }],
  }));
}

function measureEvidence(note, row, rareKeywordCount) {
  const hasSharedTag = JSON.parse(row.tags).some((tag) =>
    note.tags.includes(tag),
  );
  const lengthPenalty = Math.sqrt(
    Math.max(1, row.fullBody.length / SHORT_NOTE_LENGTH),
  );
  return (
    rareKeywordCount / lengthPenalty + (hasSharedTag ? SHARED_TAG_EVIDENCE : 0)
  );
}

/** The index holds the parts of addresses too, so this counts the `keywords` found outside them. */
function countKeywordsInProse(row, keywords) {
  const prose = removeAddresses(row.fullBody);
  if (prose === row.fullBody) return keywords.length;
  const texts = [prose, ...JSON.parse(row.tags)];
  return keywords.filter(({ clause }) => matchesClauses(texts, [clause]))
    .length;
}

/** Up to three cards of the notes that share rare words and tags with `note`, outside `excludedSortKeys`. */
async function findRelatedNotes(transaction, note, excludedSortKeys) {
  const matches = await rankByKeywords(
    transaction,
    "noteSearch",
    listKeywords(note.body),
  );
  const bestMatches = matches
    .filter(({ sortKey }) => !excludedSortKeys.includes(sortKey))
    .slice(0, ANALYZED_NOTE_COUNT);
  const scoredNotes = [];
  for (const { row, rareKeywords } of await addNoteRows(
    transaction,
    bestMatches,
  )) {
    // Finding addresses is slow, so it is skipped for a note that cannot qualify.
    if (measureEvidence(note, row, rareKeywords.length) < MIN_EVIDENCE)
      continue;
    const keywordCount = countKeywordsInProse(row, rareKeywords);
    scoredNotes.push({
      row,
      evidence: measureEvidence(note, row, keywordCount),
    });
  }
  return scoredNotes
    .filter(({ evidence }) => evidence >= MIN_EVIDENCE)
    .sort((left, right) => right.evidence - left.evidence)
    .slice(0, RELATED_NOTE_COUNT)
    .map(({ row }) => toNoteCard(row));
}

export async function listRelatedNotes(transaction, noteId) {
  const note = await getNote(transaction, noteId);
  return note ? findRelatedNotes(transaction, note, [note.sortKey]) : [];
}

/** The notes that are related to the text of a canvas's `nodes`, and are not among them. */
export async function listCanvasRelatedNotes(transaction, nodes) {
  const addedNotes = await transaction.getAll(
    "SELECT sortKey FROM notes WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(nodes.map((node) => node.noteId).filter(Boolean))],
  );
  const body = nodes.map((node) => node.noteText ?? node.text ?? "").join("\n");
  return findRelatedNotes(
    transaction,
    { body, tags: [] },
    addedNotes.map(({ sortKey }) => sortKey),
  );
}
