import { getPhraseKey } from "./analyzeText";
import { findHashtagSuggestions } from "./hashtags";
import { findProjectSuggestions, isUnrelatedProjectTag } from "./projects";
import { findRepeatedWordSuggestions } from "./repeatedWords";
import { SOURCE } from "./sources";
import { findTopicSuggestions } from "./topics";

/**
 * Combines the sources for one analyzed note with its stored `suggestions`.
 * Returns the `newSuggestions`, best first, and the `staleIds` of the pending
 * suggestions that the note no longer supports.
 */
export function reviewNote(note, model) {
  const isAllowed = (suggestion) =>
    !model.isRejected(suggestion, note.suggestions);
  const hashtags = findHashtagSuggestions(note.hashtagText)
    .filter(({ proposed }) => !note.tags.includes(proposed))
    .filter(isAllowed);
  const inferred =
    note.tags.length === 0 ? inferSuggestions(note, model, isAllowed) : [];
  const stale = note.suggestions.filter(
    (suggestion) =>
      suggestion.status === "pending" &&
      !(
        isAllowed(suggestion) &&
        isSupported(suggestion, note, [...hashtags, ...inferred])
      ),
  );
  const retained = note.suggestions.filter((each) => !stale.includes(each));
  const isNew = (suggestion) =>
    retained.every(({ proposed }) => proposed !== suggestion.proposed);

  const newSuggestions = hashtags.filter(isNew);
  const hasPending = retained.some(({ status }) => status === "pending");
  if (newSuggestions.length === 0 && !hasPending) {
    const best = inferred.find(isNew);
    if (best) newSuggestions.push(best);
  }

  return {
    newSuggestions: newSuggestions.map((suggestion) => ({
      ...suggestion,
      targetNoteId: note.id,
    })),
    staleIds: stale.map(({ id }) => id),
  };
}

// A project excludes the other sources, which would scatter its notes over several tags.
function inferSuggestions(note, model, isAllowed) {
  const projects = findProjectSuggestions(note, model).filter(isAllowed);
  if (projects.length > 0) return projects;
  return [
    ...model
      .getUserTagSuggestions(note)
      .filter(({ proposed }) => !isUnrelatedProjectTag(proposed, note, model)),
    ...findRepeatedWordSuggestions(note, model),
    ...findTopicSuggestions(note.topic, model),
  ].filter(isAllowed);
}

function isSupported({ proposed, source }, note, currentSuggestions) {
  if (source === SOURCE.ai) return true;
  if (currentSuggestions.some((current) => current.proposed === proposed))
    return true;
  // A repeated word stays supported while the note has it, even if the other notes with
  // that word are no longer in the sample.
  return (
    note.tags.length === 0 &&
    currentSuggestions.every((current) => current.source !== SOURCE.project) &&
    note.subjects.has(getPhraseKey(proposed))
  );
}
