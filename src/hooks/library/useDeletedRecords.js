import { TABLE } from "../../database/events";
import {
  listSoftDeletedRecords,
  purgeRecords,
  SOFT_DELETIONS,
} from "../../database/softDeletion";
import { showToast } from "../../presentation/toast";
import { useQuery } from "../data/useQuery";
import { useWrite } from "../data/useWrite";

const TABLES = [TABLE.notes, TABLE.canvases];
const RESTORED_MESSAGES = {
  note: "Back in your Library",
  canvas: "Back in Canvas",
};

/** The notes and canvases in Recently deleted. */
export function useDeletedRecords() {
  const query = useQuery(listSoftDeletedRecords, TABLES);
  const runWrite = useWrite();

  async function restoreDeletedRecord({ type, id }) {
    const { isSaved } = await runWrite((transaction) =>
      SOFT_DELETIONS[type].restore(transaction, id),
    );
    if (isSaved) showToast(RESTORED_MESSAGES[type]);
  }

  async function purgeDeletedRecords(records) {
    const ids = records.map((record) => record.id);
    const { isSaved } = await runWrite((transaction) =>
      purgeRecords(transaction, ids),
    );
    if (isSaved) showToast("Deleted for good");
  }

  return { query, restoreDeletedRecord, purgeDeletedRecords };
}
