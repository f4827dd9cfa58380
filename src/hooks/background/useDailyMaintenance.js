import { useEffect } from "react";
import { correctFutureSchedules } from "../../database/item/futureSchedules";
import { purgeExpiredRecords } from "../../database/softDeletion";
import { useToday } from "../../stores/clockStore";
import { useServices } from "../useServices";

const JOBS = [correctFutureSchedules, purgeExpiredRecords];

/** Runs each job at launch and whenever the day changes. */
export function useDailyMaintenance() {
  const { database } = useServices();
  const today = useToday();
  useEffect(() => {
    // A failed job changes nothing, and its next run does the same work.
    for (const job of JOBS) database.write(job).catch(() => {});
  }, [database, today]);
}
