import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while mounted. `tag` distinguishes concurrent locks. */
export default function WakeLock({ tag }) {
  // On Android, releasing the lock rejects once the activity is destroyed.
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
  return null;
}
