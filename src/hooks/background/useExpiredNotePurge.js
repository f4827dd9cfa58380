import { useEffect } from "react";
import { purgeExpiredNotes } from "../../database/notes/deletedNoteRepository";
import { useToday } from "../../stores/clockStore";
import { useServices } from "../useServices";

/** Purges expired notes at launch and whenever the day changes. */
export function useExpiredNotePurge() {
  const { database } = useServices();
  const today = useToday();
  useEffect(() => {
    // After a failure the notes stay in Recently deleted until the next run.
    database.write(purgeExpiredNotes).catch(() => {});
  }, [database, today]);
}
