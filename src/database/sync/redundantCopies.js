import { isRedundantCopy } from "../../domain/sync/conflictCopy";
import { NOTE } from "../entities";
import { deleteRecord, listRecords } from "../records";

/**
 * Deletes each conflict copy of `sourceId` whose words are all in a later copy, or in
 * the source note. Without this, typing on two devices would leave a copy at every
 * sync.
 */
export async function deleteRedundantCopies(transaction, sourceId) {
  const notes = await listRecords(
    transaction,
    NOTE,
    "WHERE (conflictOfId = ? OR id = ?) AND deletedAt IS NULL",
    [sourceId, sourceId],
  );
  for (const copy of notes) {
    const isRedundant =
      copy.id !== sourceId && notes.some((note) => isRedundantCopy(copy, note));
    if (isRedundant)
      await deleteRecord(transaction, NOTE, copy.id, { isAutomatic: true });
  }
}
