import { getPhraseKey } from "./analyzeText";
import { findHashtagCandidates } from "./hashtags";
import { findRepeatedWordCandidates } from "./repeatedWords";
import { SCORES } from "./scores";
import { detectTopic, findTopicCandidates } from "./topics";
import { findUserTagCandidates } from "./userTags";

export const AI_REASON = "Suggested by on-device AI";

const MAX_TAG_COUNT_FOR_TOPICS = 20;

/**
 * Combines the sources for one analyzed note with its stored `suggestions`.
 * Returns the new `selections` for `groupSelections`, best first, and the
 * `staleIds` of the pending suggestions that the note no longer supports.
 */
export function reviewNote(note, model) {
  const hashtags = findHashtagCandidates(note.hashtagText).filter(
    ({ tag }) => !note.tags.includes(tag),
  );
  const inferred = note.tags.length === 0 ? inferCandidates(note, model) : [];
  const stale = note.suggestions.filter(
    (suggestion) =>
      suggestion.status === "pending" &&
      !isSupported(suggestion, note, [...hashtags, ...inferred]),
  );
  const retained = note.suggestions.filter((each) => !stale.includes(each));
  const isNew = ({ tag }) => retained.every(({ proposed }) => proposed !== tag);

  const candidates = hashtags.filter(isNew);
  const hasPending = retained.some(({ status }) => status === "pending");
  if (candidates.length === 0 && !hasPending) {
    const hasFewTags = model.userTags.length <= MAX_TAG_COUNT_FOR_TOPICS;
    // The sources that form groups get no second attempt at a grouped note.
    const wasGrouped = retained.some(({ kind }) => kind === "group");
    const best = inferred
      .filter(({ score }) => hasFewTags || score !== SCORES.topic)
      .filter(({ score }) => !wasGrouped || score > SCORES.repeatedWord)
      .find(isNew);
    if (best) candidates.push(best);
  }

  return {
    selections: candidates.map((candidate) => ({
      note,
      candidate,
      isGroupable: candidate.score <= SCORES.repeatedWord,
    })),
    staleIds: stale.map(({ id }) => id),
  };
}

function inferCandidates(note, model) {
  const topic = detectTopic(note.keys);
  return [
    ...findUserTagCandidates({ ...note, topic }, model),
    ...findRepeatedWordCandidates({ ...note, topic }, model),
    ...findTopicCandidates(topic, model.userTags),
  ];
}

// A shared word remains supported when the other notes with it leave the sample.
function isSupported({ proposed, reason }, note, candidates) {
  return (
    reason === AI_REASON ||
    candidates.some(({ tag }) => tag === proposed) ||
    (note.tags.length === 0 && note.subjects.has(getPhraseKey(proposed)))
  );
}
