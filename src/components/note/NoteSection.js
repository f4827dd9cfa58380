import { View } from "react-native";
import { useDateFormat, useNow } from "../../stores/clockStore";
import SectionLabel from "../common/SectionLabel";
import NoteCard from "./NoteCard";

/** A few note cards under a heading. Renders nothing without notes. */
export default function NoteSection({ title, notes = [] }) {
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
          timeText={formatAge(note.createdAt, now)}
        />
      ))}
    </View>
  );
}
