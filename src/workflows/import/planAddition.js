import { listBodiesInPeriod } from "../../database/notes/noteBodyLookup";
import { escapeMarkdown } from "../../domain/backup/markdownFile";
import { getImportWriterId } from "../../domain/import/noteRecords";
import { MARKDOWN_EXPORT_SOURCE } from "../../domain/import/sources/markdownExportSource";
import { getVersions } from "../../domain/sync/fieldVersions";
import { validateRecord } from "../../domain/sync/recordSchema";

const MINUTE_MS = 60000;

/**
 * Whether the phone has the note that `record` was exported from. A Markdown export has
 * no ids, so that is a note with the same text, created in the same minute.
 */
async function hasExportedOriginal(transaction, record) {
  if (record.type !== "note") return false;
  const [[writerId]] = getVersions(record, "body");
  if (writerId !== getImportWriterId(MARKDOWN_EXPORT_SOURCE)) return false;
  const { createdAt, body } = record.data;
  const lastWord = body.split(/\s/).at(-1);
  const bodies = await listBodiesInPeriod(
    transaction,
    createdAt,
    createdAt + MINUTE_MS,
    lastWord,
  );
  const markdown = escapeMarkdown(body);
  return bodies.some((other) => escapeMarkdown(other.trim()) === markdown);
}

/** Whether the canvas or a node that `record` belongs to was deleted after an interrupted import. */
async function hasDeletedParent(transaction, { data }) {
  const parents = [
    ["canvas", data.canvasId],
    ["canvasNode", data.fromNodeId],
    ["canvasNode", data.toNodeId],
  ];
  for (const [type, id] of parents) {
    if (id && (await transaction.getSyncRecord(type, id))?.deleted) return true;
  }
  return false;
}

/**
 * `planImport` for a source other than a backup. A record that the phone has, or
 * once had, is left alone, so that no edit is reverted and no deletion undone.
 */
export async function planAddition(transaction, value, { plannedKeys }) {
  const { record, problem } = validateRecord(value);
  if (problem) return { action: problem };
  const isKnown =
    plannedKeys?.has(record.id) ||
    (await transaction.getSyncRecord(record.type, record.id)) ||
    (await hasDeletedParent(transaction, record)) ||
    (await hasExportedOriginal(transaction, record));
  plannedKeys?.add(record.id);
  return {
    action: isKnown ? "unchanged" : "add",
    record,
    local: null,
    merged: record,
  };
}
