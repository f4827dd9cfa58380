import {
  readNoteBatch,
  readNoteStates,
  readSingleNoteBatch,
} from "../../database/organize/organizeSample";
import { readRejectionCheck } from "../../database/organize/rejectionRepository";
import {
  createSuggestion,
  deletePendingSuggestions,
} from "../../database/organize/suggestionRepository";
import {
  getTagCountError,
  getTagError,
  normalizeTag,
} from "../../domain/note/tags";
import { assignKinds } from "../../domain/organize/groups";
import { reviewNote } from "../../domain/organize/reviewNote";
import { createYielder } from "../../utils/createYielder";
import { isEqualData } from "../../utils/isEqualData";
import {
  getOrganizeCache,
  loadOrganizeModel,
  readModelData,
} from "./organizeModel";

/**
 * Stores pending suggestions for the batch of notes before `beforeSortKey`.
 * Returns `{ createdCount, nextSortKey }`; `nextSortKey` is null after the last batch.
 */
export async function suggestTags(database, { beforeSortKey = null } = {}) {
  // A change to the notes replaces the cache's map. If that happens during this review,
  // the entry below goes into the discarded map, and the batch is reviewed again.
  const { cursorsByBatch } = getOrganizeCache(database);
  if (cursorsByBatch.has(beforeSortKey))
    return { createdCount: 0, nextSortKey: cursorsByBatch.get(beforeSortKey) };

  const [{ notes, nextSortKey }, modelData] = await database.read(
    (transaction) =>
      Promise.all([
        readNoteBatch(transaction, beforeSortKey),
        readModelData(transaction),
      ]),
  );
  const { newSuggestions, staleIds } = await reviewNotes(
    database,
    notes,
    modelData,
  );
  const createdCount = await commitReview(
    database,
    notes,
    newSuggestions,
    staleIds,
  );
  cursorsByBatch.set(beforeSortKey, nextSortKey);
  return { createdCount, nextSortKey };
}

/**
 * Stores the note's best new "tag" suggestion. A note with a pending suggestion
 * of either kind gains only a hashtag. Returns `{ createdCount }`.
 */
export async function suggestNoteTag(database, noteId) {
  const [notes, modelData] = await database.read((transaction) =>
    Promise.all([
      readSingleNoteBatch(transaction, noteId),
      readModelData(transaction),
    ]),
  );
  const { newSuggestions, staleIds } = await reviewNotes(
    database,
    notes,
    modelData,
  );
  const best = newSuggestions.slice(0, 1);
  return { createdCount: await commitReview(database, notes, best, staleIds) };
}

/**
 * Stores each of `newSuggestions` whose tag is valid and not rejected, whose note
 * is live and lacks the tag, and whose (note, tag) pair is new. Returns their count.
 */
export async function storeSuggestions(transaction, newSuggestions) {
  const noteIds = newSuggestions.map(({ targetNoteId }) => targetNoteId);
  const [states, isRejected] = await Promise.all([
    readNoteStates(transaction, noteIds),
    readRejectionCheck(transaction),
  ]);
  let createdCount = 0;
  for (const fields of assignKinds(newSuggestions)) {
    const suggestion = { ...fields, proposed: normalizeTag(fields.proposed) };
    const state = states.get(suggestion.targetNoteId);
    if (!state || !canSuggestTag(state, suggestion.proposed)) continue;
    if (isRejected(suggestion, state.suggestions)) continue;
    state.suggestions.push(await createSuggestion(transaction, suggestion));
    createdCount += 1;
  }
  return createdCount;
}

function canSuggestTag({ tags, suggestions }, tag) {
  return (
    !getTagError(tag) &&
    !getTagCountError([...tags, tag]) &&
    !tags.includes(tag) &&
    suggestions.every(({ proposed }) => proposed !== tag)
  );
}

async function reviewNotes(database, notes, modelData) {
  if (notes.length === 0) return { newSuggestions: [], staleIds: [] };
  const yieldIfDue = createYielder();
  const model = await loadOrganizeModel(database, notes, modelData, yieldIfDue);
  const reviews = [];
  for (const note of notes) {
    const analysis = model.analyses.get(note.body);
    reviews.push(reviewNote({ ...note, ...analysis }, model));
    await yieldIfDue();
  }
  return {
    newSuggestions: reviews.flatMap((review) => review.newSuggestions),
    staleIds: reviews.flatMap((review) => review.staleIds),
  };
}

async function commitReview(database, notes, newSuggestions, staleIds) {
  if (newSuggestions.length + staleIds.length === 0) return 0;
  return database.write(async (transaction) => {
    const targetIds = new Set(
      newSuggestions.map(({ targetNoteId }) => targetNoteId),
    );
    const unchangedIds = await findUnchangedNoteIds(
      transaction,
      notes.filter(({ id }) => targetIds.has(id)),
    );
    await deletePendingSuggestions(transaction, staleIds);
    return storeSuggestions(
      transaction,
      newSuggestions.filter(({ targetNoteId }) =>
        unchangedIds.has(targetNoteId),
      ),
    );
  });
}

// An edit or a concurrent review since the read invalidates a note's new suggestions.
async function findUnchangedNoteIds(transaction, notes) {
  const states = await readNoteStates(
    transaction,
    notes.map(({ id }) => id),
  );
  const unchangedNotes = notes.filter(({ id, updatedAt, suggestions }) => {
    const state = states.get(id);
    return (
      state?.updatedAt === updatedAt &&
      isEqualData(state.suggestions, suggestions)
    );
  });
  return new Set(unchangedNotes.map(({ id }) => id));
}
