import { View } from "react-native";
import { useDateFormat, useNow } from "../../stores/clockStore";
import SectionLabel from "../common/SectionLabel";
import NoteCard from "./NoteCard";

/** A few note cards under a heading. Renders nothing without notes. `isLive` is that of `NoteCard`. */
export default function NoteSection({ title, notes = [], isLive }) {
  const now = useNow();
  const { formatAge } = useDateFormat();
  if (notes.length === 0) return null;
  return (
    <View>
      <SectionLabel title={title} />
      {notes.map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          isLive={isLive}
          timeText={formatAge(note.createdAt, now)}
        />
      ))}
    </View>
  );
}
