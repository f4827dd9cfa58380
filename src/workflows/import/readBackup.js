import { getNextId } from "../../database/item/nextOccurrence";
import { getRecordKey } from "../../database/sync/syncRecords";
import {
  assertImportableSize,
  MAX_RANGE_BYTE_COUNT,
  readEnvelope,
  readRecords,
  refuseInvalidJson,
} from "../../domain/backup/backupFile";
import { createJsonScanner } from "../../domain/backup/jsonOutline";
import { createYielder } from "../../utils/createYielder";

const CHUNK_BYTE_COUNT = 65536;

async function scanFile(reader, reportProgress) {
  const scanner = createJsonScanner(CHUNK_BYTE_COUNT);
  for (let offset = 0; offset < reader.size; offset += CHUNK_BYTE_COUNT) {
    scanner.scanBytes(reader.readBytes(offset, CHUNK_BYTE_COUNT));
    if (scanner.getPendingByteCount() > MAX_RANGE_BYTE_COUNT)
      refuseInvalidJson(reader);
    await reportProgress(offset / reader.size);
  }
  return scanner.getOutline();
}

/**
 * Parses every range, so that a damaged file is refused before any write.
 * `previousOccurrences` maps the id of each recurring task's next occurrence to that
 * task's entry. `rereadKeys` has the keys of the records that planning another entry
 * can read: recurring tasks and repeated ids.
 */
async function indexRecords(reader, ranges, reportProgress) {
  const previousOccurrences = new Map();
  const rereadKeys = new Set();
  const seenKeys = new Set();
  let recordCount = 0;
  for (const range of ranges) {
    for (const value of readRecords(reader, range)) {
      recordCount += 1;
      if (typeof value?.id !== "string" || typeof value.type !== "string")
        continue;
      const key = getRecordKey(value);
      const isRecurring = value.type === "item" && value.data?.recurrence;
      if (isRecurring) previousOccurrences.set(getNextId(value), value);
      if (isRecurring || seenKeys.has(key)) rereadKeys.add(key);
      seenKeys.add(key);
    }
    await reportProgress(range.end / reader.size);
  }
  return { recordCount, previousOccurrences, rereadKeys };
}

/**
 * Checks a picked file, and resolves to the backup for `previewImport` and
 * `importBackup`, which read its records again from `file`. Rejects with a
 * ValidationError that names the cause, or once `signal` is aborted.
 */
export async function readBackup(file, { onProgress, signal } = {}) {
  if (file.size !== null) assertImportableSize(file.size);
  const reader = await file.openReader();
  assertImportableSize(reader.size);

  const yieldIfDue = createYielder();
  async function reportProgress(fraction) {
    if (signal?.aborted) throw new Error("Reading the backup was aborted");
    onProgress?.(fraction);
    await yieldIfDue();
  }

  const outline = await scanFile(reader, (fraction) =>
    reportProgress(fraction / 2),
  );
  const { exportedAt, recordRanges } = readEnvelope(reader, outline);
  const index = await indexRecords(reader, recordRanges, (fraction) =>
    reportProgress((1 + fraction) / 2),
  );

  function* readBatches(batchSize) {
    const pending = [];
    for (const range of recordRanges) {
      pending.push(...readRecords(reader, range));
      while (pending.length >= batchSize) yield pending.splice(0, batchSize);
    }
    if (pending.length > 0) yield pending;
  }

  return { exportedAt, ...index, readBatches };
}
