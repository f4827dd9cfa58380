import { TABLE } from "../../database/events";
import { getFocusTimer } from "../../database/focus/focusTimerRepository";
import { isTimerExpired } from "../../domain/focus/focusTimer";
import { useNow } from "../../stores/clockStore";
import { useQuery } from "../data/useQuery";

const TABLES = [TABLE.focusTimer, TABLE.items];

/** `timer` is undefined while loading, and null if there is none or it has expired. */
export function useFocusTimer() {
  const now = useNow();
  const query = useQuery(getFocusTimer, TABLES);
  const isExpired = query.data && isTimerExpired(query.data, now);
  return { timer: isExpired ? null : query.data, query };
}
