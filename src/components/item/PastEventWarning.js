import { useNow } from "../../stores/clockStore";
import Banner from "../feedback/Banner";

/** Renders nothing unless the new `item` is an event that has already started. */
export default function PastEventWarning({ item }) {
  const now = useNow();
  if (item.kind !== "event" || item.start >= now) return null;
  return (
    <Banner
      icon="clock"
      tone="warning"
      message="This event starts in the past. Check its day and time."
    />
  );
}
