import { useEffect, useState } from "react";
import { TABLE } from "../../database/events";
import { listSuggestionSources } from "../../database/planner/taskSuggestionRepository";
import { useClockStore, useNow } from "../../stores/clockStore";
import { logError } from "../../stores/errorLogStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { loadTaskSuggestions } from "../../workflows/planner/loadTaskSuggestions";
import { useQuery } from "../data/useQuery";
import { useServices } from "../useServices";

const TABLES = [TABLE.notes, TABLE.items];

/** A `useQuery` result whose `data` is that of `loadTaskSuggestions`. */
export function useTaskSuggestions() {
  const { database } = useServices();
  const query = useQuery(listSuggestionSources, TABLES, useNow());
  const timedReminders = useSettingsStore((state) => state.timedReminders);
  const [cache] = useState(() => new Map());
  const [result, setResult] = useState({ data: undefined, error: null });

  useEffect(() => {
    if (!query.data) return undefined;
    let isLatest = true;
    const { now, locale } = useClockStore.getState();
    loadTaskSuggestions(database, query.data, {
      cache,
      now,
      locale,
      timedReminders,
    }).then(
      (data) => isLatest && setResult({ data, error: null }),
      (error) => {
        logError("planner.suggestions", error);
        if (isLatest) setResult(({ data }) => ({ data, error }));
      },
    );
    return () => {
      isLatest = false;
    };
  }, [database, cache, query.data, timedReminders]);

  return { ...query, data: result.data, error: query.error ?? result.error };
}
