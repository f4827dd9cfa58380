import { useCallback } from "react";
import { resumeTagEdit } from "../../database/tags/tagReplacement";
import { trackTagEdit } from "../../stores/tagEditStore";
import { useServices } from "../useServices";
import { useReconciliation } from "./useReconciliation";

const NO_TABLES = [];

/** Finishes an interrupted tag edit, at launch and on foreground. */
export function useTagEditResumption() {
  const { database } = useServices();
  useReconciliation(
    useCallback(
      () => trackTagEdit((onProgress) => resumeTagEdit(database, onProgress)),
      [database],
    ),
    NO_TABLES,
  );
}
