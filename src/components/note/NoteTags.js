import { addNoteTag } from "../../database/notes/noteRepository";
import { rejectNoteTag } from "../../database/tags/tagEdits";
import { useUndoableWrite } from "../../hooks/data/useUndoableWrite";
import { useWrite } from "../../hooks/data/useWrite";
import { useNoteSuggestion } from "../../hooks/organize/useNoteSuggestion";
import { useSuggestionReview } from "../../hooks/organize/useSuggestionReview";
import { openSheet } from "../../stores/sheetStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import TagNameSheet from "./TagNameSheet";

/** The note's tags, and its best suggestion. `children` are further chips. */
export default function NoteTags({ note, children }) {
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const reviewSuggestions = useSuggestionReview();
  const suggestion = useNoteSuggestion(note.id);

  function removeTag(tag) {
    runUndoableWrite({
      message: `Removed #${tag}`,
      write: (transaction) => rejectNoteTag(transaction, note.id, tag),
      undo: (transaction, undoRejection) => undoRejection(transaction),
    });
  }

  function askForTag() {
    openSheet(TagNameSheet, {
      title: "Add a tag",
      formKey: `addTag-${note.id}`,
      excludedTags: note.tags,
      getSubmitLabel: () => "Add tag",
      onSubmit: async (tag) =>
        (await runWrite((transaction) => addNoteTag(transaction, note.id, tag)))
          .isSaved,
    });
  }

  return (
    <ChipRow>
      {note.tags.map((tag) => (
        <Chip
          key={tag}
          label={`#${tag}`}
          aria-label={`Remove tag ${tag}`}
          tone="accent"
          trailingIcon="x"
          onPress={() => removeTag(tag)}
        />
      ))}
      <Chip
        label="Tag"
        aria-label="Add a tag"
        icon="plus"
        onPress={askForTag}
      />
      {children}
      {suggestion && (
        <Chip
          label={`#${suggestion.proposed}?`}
          aria-label={`Add suggested tag ${suggestion.proposed}`}
          icon="plus"
          tone="tentative"
          onPress={() =>
            reviewSuggestions([
              { suggestion, tag: suggestion.proposed, isAccepted: true },
            ])
          }
        />
      )}
    </ChipRow>
  );
}
