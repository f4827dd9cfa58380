import { getBodyError } from "../../domain/note/noteRules";
import {
  createConflictCopy,
  createCopyFields,
} from "../../domain/sync/conflictCopy";
import { getFieldValues, TEXT_FIELDS } from "../../domain/sync/versionedFields";
import { isBlank } from "../../domain/text";
import { assertValid } from "../../domain/ValidationError";
import { NOTE } from "../entities";
import { getRecord, insertRecord, listRecords, updateRecord } from "../records";
import { mergeIncomingRecord } from "./mergeIncomingRecord";
import { toSyncRecord } from "./syncRecords";

/** Continues the copy that holds `baseText`, so that repeated saves make one note. */
async function saveAsCopy(transaction, conflictOfId, text, baseText) {
  assertValid(getBodyError(text));
  const [copy] = await listRecords(
    transaction,
    NOTE,
    "WHERE conflictOfId = ? AND body = ? AND deletedAt IS NULL",
    [conflictOfId, baseText],
  );
  if (copy) await updateRecord(transaction, NOTE, copy.id, { body: text });
  else
    await insertRecord(transaction, NOTE, createCopyFields(conflictOfId, text));
}

/**
 * Saves `text` from an editor that last saw `baseText` in `field`, and resolves to
 * the result of `writeText()`. Text that arrived through sync since then becomes a
 * conflict copy. If the field was deleted, `text` does, and the result is null.
 */
export async function saveEditedText(
  transaction,
  { entity, id, field = TEXT_FIELDS[entity.type], text, baseText },
  writeText,
) {
  const row = await getRecord(transaction, entity, id);
  const values = getFieldValues(entity.type, row);
  if (!(field in values)) {
    if (!isBlank(text)) await saveAsCopy(transaction, id, text, baseText);
    return null;
  }
  // A canvas title is stored without the white space that its editor shows.
  const isKnownText = [baseText, text].some(
    (editorText) => editorText.trim() === values[field]?.trim(),
  );
  const conflictCopy =
    !isKnownText && createConflictCopy(toSyncRecord(entity, row), [field]);
  if (conflictCopy) await mergeIncomingRecord(transaction, conflictCopy);
  return writeText();
}
