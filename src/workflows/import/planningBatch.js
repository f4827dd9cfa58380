import { getEntity } from "../../database/entities";
import { mergeIncomingRecords } from "../../database/sync/mergeIncomingRecord";
import {
  getLocalVersions,
  getRecordKey,
  getSyncRecord,
} from "../../database/sync/syncRecords";

// Ends a batch early after this many reads that were not prefetched, because an entry
// with its own statements is several times slower than a queued one.
const MAX_READ_COUNT = 50;

const hasRecordKey = (value) =>
  typeof value?.id === "string" && getEntity(value.type) !== undefined;

/**
 * Prefetches the local versions of `values`, which are unvalidated entries, and queues
 * insertions to merge them together. Each plan still sees the effect of every earlier
 * entry: the queue is flushed before any other statement, and a write drops the
 * prefetched versions that it can change.
 */
export async function createPlanningBatch(transaction, values) {
  const prefetchedVersions = await getLocalVersions(
    transaction,
    values.filter(hasRecordKey),
  );
  const queuedRecords = [];
  let readCount = 0;

  const flushInsertions = () =>
    mergeIncomingRecords(transaction, queuedRecords.splice(0));

  async function runRead(read) {
    readCount += 1;
    await flushInsertions();
    return read();
  }

  return {
    /** A read transaction for the planners, with `getSyncRecord(type, id)`. */
    transaction: {
      now: transaction.now,
      getAll: (sql, parameters) =>
        runRead(() => transaction.getAll(sql, parameters)),
      getFirst: (sql, parameters) =>
        runRead(() => transaction.getFirst(sql, parameters)),
      async getSyncRecord(type, id) {
        const version = prefetchedVersions.get(getRecordKey({ type, id }));
        if (version) return version.record;
        return runRead(() => getSyncRecord(transaction, type, id));
      },
    },

    /** `record` must have no local version, and its merge must change no other record. */
    queueInsertion(record) {
      queuedRecords.push(record);
      prefetchedVersions.delete(getRecordKey(record));
    },

    flushInsertions,

    /** Runs `callback(transaction)`, which can change any record. */
    async write(callback) {
      await flushInsertions();
      prefetchedVersions.clear();
      await callback(transaction);
    },

    /** Whether the transaction should end, so that a Save does not wait. */
    isFull: () => readCount >= MAX_READ_COUNT,
  };
}
