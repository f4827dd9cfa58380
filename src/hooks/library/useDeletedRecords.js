import { writeInBatches } from "../../database/batches";
import { TABLE } from "../../database/events";
import {
  listSoftDeletedRecords,
  purgeRecords,
  SOFT_DELETIONS,
} from "../../database/softDeletion";
import { describeWriteError } from "../../presentation/describeWriteError";
import { showErrorToast, showToast } from "../../presentation/toast";
import { useQuery } from "../data/useQuery";
import { useWrite } from "../data/useWrite";
import { useServices } from "../useServices";

const TABLES = [TABLE.notes, TABLE.canvases];
const RESTORED_MESSAGES = {
  note: "Back in your Library",
  canvas: "Back in Canvas",
};

/** The notes and canvases in Recently deleted. */
export function useDeletedRecords() {
  const query = useQuery(listSoftDeletedRecords, TABLES);
  const { database } = useServices();
  const runWrite = useWrite();

  async function restoreDeletedRecord({ type, id }) {
    const { isSaved } = await runWrite((transaction) =>
      SOFT_DELETIONS[type].restore(transaction, id),
    );
    if (isSaved) showToast(RESTORED_MESSAGES[type]);
  }

  async function purgeDeletedRecords(records) {
    const ids = records.map((record) => record.id);
    try {
      await writeInBatches(database, (transaction) =>
        purgeRecords(transaction, ids),
      );
      showToast("Deleted for good");
    } catch (error) {
      showErrorToast(describeWriteError(error));
    }
  }

  return { query, restoreDeletedRecord, purgeDeletedRecords };
}
