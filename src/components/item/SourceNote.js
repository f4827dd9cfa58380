import { View } from "react-native";
import { createNotePreview } from "../../domain/note/notePreview";
import { useDateFormat, useNow } from "../../stores/clockStore";
import SectionLabel from "../common/SectionLabel";
import NoteCard from "../note/NoteCard";

/** The `note` that an item was made from. Pressing it opens the note. */
export default function SourceNote({ note, style }) {
  const now = useNow();
  const { formatAge } = useDateFormat();
  return (
    <View style={style}>
      <SectionLabel title="From your note" isCompact />
      <NoteCard
        note={{ id: note.id, tagSegments: [], ...createNotePreview(note.body) }}
        timeText={formatAge(note.createdAt, now)}
      />
    </View>
  );
}
