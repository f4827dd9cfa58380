import { removeNoteTag } from "../../database/noteRepository";
import { useWrite } from "../../hooks/useWrite";
import { openSheet } from "../../stores/sheetStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import AddTagSheet from "./AddTagSheet";

/** The note's tags. `children` are further chips in the same row. */
export default function NoteTags({ note, children }) {
  const runWrite = useWrite();
  return (
    <ChipRow>
      {note.tags.map((tag) => (
        <Chip
          key={tag}
          label={`#${tag}`}
          aria-label={`Remove tag ${tag}`}
          tone="accent"
          trailingIcon="x"
          onPress={() =>
            runWrite((transaction) => removeNoteTag(transaction, note.id, tag))
          }
        />
      ))}
      <Chip
        label="Tag"
        aria-label="Add a tag"
        icon="plus"
        onPress={() => openSheet(AddTagSheet, { note })}
      />
      {children}
    </ChipRow>
  );
}
