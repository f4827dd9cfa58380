import { View } from "react-native";
import { abbreviateText } from "../../domain/text";
import { useDateFormat, useNow } from "../../stores/clockStore";
import SectionLabel from "../common/SectionLabel";
import NoteCard from "../note/NoteCard";

const PREVIEW_LENGTH = 200;

/** The `note` that an item was made from. Pressing it opens the note. */
export default function SourceNote({ note, style }) {
  const now = useNow();
  const { formatAge } = useDateFormat();
  const snippet = [
    { text: abbreviateText(note.body, PREVIEW_LENGTH), isMatch: false },
  ];
  return (
    <View style={style}>
      <SectionLabel title="From your note" isCompact />
      <NoteCard
        note={{ id: note.id, snippet, tags: [] }}
        timeText={formatAge(note.createdAt, now)}
      />
    </View>
  );
}
