import { getBodyError } from "../../domain/note/noteRules";
import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { getGroupValue, getTexts } from "../../domain/sync/mergeGroups";
import { isBlank } from "../../domain/text";
import { assertValid } from "../../domain/ValidationError";
import { NOTE } from "../entities";
import { getRecord, insertRecord, listRecords, updateRecord } from "../records";
import { mergeIncomingRecord } from "./mergeIncomingRecord";
import { toSyncRecord } from "./syncRecords";

/**
 * Saves `text` as a conflict copy. Updates the copy that holds `baseText`, if there is
 * one, so that repeated saves make one note.
 */
async function saveAsCopy(transaction, conflictOfId, text, baseText) {
  assertValid(getBodyError(text));
  const [copy] = await listRecords(
    transaction,
    NOTE,
    "WHERE conflictOfId = ? AND body = ? AND deletedAt IS NULL",
    [conflictOfId, baseText],
  );
  if (copy) await updateRecord(transaction, NOTE, copy.id, { body: text });
  else await insertRecord(transaction, NOTE, { body: text, conflictOfId });
}

/**
 * Saves `text` from an editor that last saw `baseText` in the merge group `group`, and
 * resolves to the result of `writeText(row)`. Text that has arrived through sync since
 * then becomes a conflict copy. If the record or subtask was deleted, `text` itself
 * becomes a conflict copy, and the result is null.
 */
export async function saveEditedText(
  transaction,
  { entity, id, group = entity.textField, text, baseText },
  writeText,
) {
  const row = await getRecord(transaction, entity, id);
  const texts = getTexts(entity.type, row);
  if (!texts.has(group)) {
    if (!isBlank(text)) await saveAsCopy(transaction, id, text, baseText);
    return null;
  }
  // A canvas title is stored without the white space that its editor shows.
  const isKnownText = [baseText, text].some(
    (editorText) =>
      getGroupValue(entity.fields[group], editorText).trim() ===
      texts.get(group)?.trim(),
  );
  const conflictCopy =
    !isKnownText && createConflictCopy(toSyncRecord(entity, row), [group]);
  const result = await writeText(row);
  if (conflictCopy) await mergeIncomingRecord(transaction, conflictCopy);
  return result;
}
