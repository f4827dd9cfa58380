import {
  readNoteBatch,
  readNoteStates,
  readSingleNoteBatch,
} from "../../database/organize/organizeSample";
import {
  createSuggestion,
  deletePendingSuggestions,
} from "../../database/organize/suggestionRepository";
import {
  getTagCountError,
  getTagError,
  normalizeTag,
} from "../../domain/note/tags";
import { groupSelections } from "../../domain/organize/groups";
import { reviewNote } from "../../domain/organize/reviewNote";
import { createYielder } from "../../utils/createYielder";
import { isEqualData } from "../../utils/isEqualData";
import { loadOrganizeModel } from "./organizeModel";

/**
 * Stores pending suggestions for the batch of notes before `beforeSortKey`.
 * Returns `{ createdCount, nextSortKey }`; `nextSortKey` is null after the last batch.
 */
export async function proposeTags(database, { beforeSortKey = null } = {}) {
  const { notes, nextSortKey } = await database.read((transaction) =>
    readNoteBatch(transaction, beforeSortKey),
  );
  const { proposals, staleIds } = await reviewNotes(database, notes);
  const createdCount = await commitReview(database, notes, proposals, staleIds);
  return { createdCount, nextSortKey };
}

/**
 * Stores the note's best new "tag" suggestion. A note with a pending suggestion
 * of either kind gains only a hashtag. Returns `{ createdCount }`.
 */
export async function proposeNoteTag(database, noteId) {
  const notes = await database.read((transaction) =>
    readSingleNoteBatch(transaction, noteId),
  );
  const { proposals, staleIds } = await reviewNotes(database, notes);
  const best = proposals.slice(0, 1);
  return { createdCount: await commitReview(database, notes, best, staleIds) };
}

/**
 * Stores each of `proposals` whose tag is valid, whose note is live and lacks
 * the tag, and whose (note, tag) pair has no suggestion. Returns their count.
 */
export async function storeProposals(transaction, proposals) {
  const noteIds = proposals.map(({ targetNoteId }) => targetNoteId);
  const states = await readNoteStates(transaction, noteIds);
  let createdCount = 0;
  for (const proposal of proposals) {
    const proposed = normalizeTag(proposal.proposed);
    const state = states.get(proposal.targetNoteId);
    if (!state || !canProposeTag(state, proposed)) continue;
    state.suggestions.push(
      await createSuggestion(transaction, { ...proposal, proposed }),
    );
    createdCount += 1;
  }
  return createdCount;
}

function canProposeTag({ tags, suggestions }, tag) {
  return (
    !getTagError(tag) &&
    !getTagCountError([...tags, tag]) &&
    !tags.includes(tag) &&
    suggestions.every(({ proposed }) => proposed !== tag)
  );
}

async function reviewNotes(database, notes) {
  if (notes.length === 0) return { proposals: [], staleIds: [] };
  const yieldIfDue = createYielder();
  const model = await loadOrganizeModel(database, notes, yieldIfDue);
  const reviews = [];
  for (const note of notes) {
    const analysis = model.analyses.get(note.body);
    reviews.push(reviewNote({ ...note, ...analysis }, model));
    await yieldIfDue();
  }
  return {
    proposals: groupSelections(reviews.flatMap((review) => review.selections)),
    staleIds: reviews.flatMap((review) => review.staleIds),
  };
}

async function commitReview(database, notes, proposals, staleIds) {
  if (proposals.length + staleIds.length === 0) return 0;
  return database.write(async (transaction) => {
    const unchangedIds = await findUnchangedNoteIds(transaction, notes);
    await deletePendingSuggestions(transaction, staleIds);
    return storeProposals(
      transaction,
      proposals.filter(({ targetNoteId }) => unchangedIds.has(targetNoteId)),
    );
  });
}

// An edit or a concurrent review since the read invalidates a note's proposals.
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
