import { useEffect } from "react";
import { writeInBatches } from "../../database/batches";
import { correctFutureSchedules } from "../../database/item/futureSchedules";
import { purgeExpiredRecords } from "../../database/softDeletion";
import { useToday } from "../../stores/clockStore";
import { useServices } from "../useServices";

const JOBS = [
  (database) => database.write(correctFutureSchedules),
  (database) => writeInBatches(database, purgeExpiredRecords),
];

/** Runs each job at launch and whenever the day changes. */
export function useDailyMaintenance() {
  const { database } = useServices();
  const today = useToday();
  useEffect(() => {
    // The next run of a failed job does the work that remains.
    for (const job of JOBS) job(database).catch(() => {});
  }, [database, today]);
}
