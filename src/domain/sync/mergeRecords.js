import { deriveId } from "../deriveId";
import { hasSeenBody } from "./bodyVersions";

/** A total order: `updatedAt`, then live over deleted, then the serialized text. */
function isNewer(record, other) {
  if (record.updatedAt !== other.updatedAt)
    return record.updatedAt > other.updatedAt;
  if (record.deleted !== other.deleted) return other.deleted;
  return JSON.stringify(record) > JSON.stringify(other);
}

const isLiveNote = (record) =>
  !record.deleted && record.data.deletedAt === null;

/** A separate, marked note with the body of `record`. Every device makes the same one. */
export function createConflictCopy(record) {
  const [writerId, writtenAt] = record.data.bodyVersions.at(-1);
  return {
    ...record,
    id: deriveId(record.id, writerId, writtenAt),
    updatedAt: writtenAt,
    data: {
      ...record.data,
      createdAt: writtenAt,
      deletedAt: null,
      conflictOfId: record.id,
    },
  };
}

/** The copy that keeps the body of `dropped`, unless a user edited or deleted it after seeing it. */
function preserveBody(dropped, kept) {
  const isUnseen = isLiveNote(dropped) && !hasSeenBody(kept.data, dropped.data);
  return isUnseen && dropped.data.body !== kept.data.body
    ? createConflictCopy(dropped)
    : null;
}

function mergeNotes(winner, loser) {
  const nextUpdatedAt = winner.updatedAt + 1;

  // A permanent deletion also holds against a later change that did not know of it.
  if (
    loser.deleted &&
    !loser.data.isAutomatic &&
    !winner.deleted &&
    !hasSeenBody(winner.data, loser.data)
  ) {
    return {
      record: { ...loser, updatedAt: nextUpdatedAt },
      conflictCopy: preserveBody(winner, loser),
    };
  }

  // The winner changed only other fields, so the loser's edit of the body is no conflict.
  if (
    isLiveNote(winner) &&
    !loser.deleted &&
    hasSeenBody(loser.data, winner.data) &&
    !hasSeenBody(winner.data, loser.data)
  ) {
    const { body, bodyVersions } = loser.data;
    return {
      record: {
        ...winner,
        updatedAt: nextUpdatedAt,
        data: { ...winner.data, body, bodyVersions },
      },
      conflictCopy: null,
    };
  }

  return { record: winner, conflictCopy: preserveBody(loser, winner) };
}

/** The fields that `textUpdatedAt` covers. A node's text moves into its note when it becomes one. */
export const TEXT_FIELDS = {
  item: ["title", "subtasks"],
  canvasNode: ["text", "noteId"],
};

/** Moving a node or snoozing a task does not revert text written on another device. */
function keepNewerText(winner, loser) {
  const textFields = TEXT_FIELDS[winner.type];
  if (
    !textFields ||
    winner.deleted ||
    loser.deleted ||
    loser.data.textUpdatedAt <= winner.data.textUpdatedAt
  )
    return winner;
  const newerText = Object.fromEntries(
    [...textFields, "textUpdatedAt"].map((field) => [field, loser.data[field]]),
  );
  return {
    ...winner,
    updatedAt: winner.updatedAt + 1,
    data: { ...winner.data, ...newerText },
  };
}

/**
 * Merges two versions of a record into `{ record, conflictCopy }`. The result
 * does not depend on which one is local. `local` may be null, and `record` is
 * `local` or `incoming` itself when that version wins unchanged.
 */
export function mergeRecords(local, incoming) {
  if (local === null) return { record: incoming, conflictCopy: null };
  const [winner, loser] = isNewer(incoming, local)
    ? [incoming, local]
    : [local, incoming];
  return local.type === "note"
    ? mergeNotes(winner, loser)
    : { record: keepNewerText(winner, loser), conflictCopy: null };
}
