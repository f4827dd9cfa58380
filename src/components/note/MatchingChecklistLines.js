import { setNoteLineChecked } from "../../database/notes/noteRepository";
import { useWrite } from "../../hooks/data/useWrite";
import { useStyles } from "../../theme/useStyles";
import Checkbox from "../common/Checkbox";
import { createStyles as createCheckboxStyles } from "../common/Checkbox.styles";
import HighlightedText from "../common/HighlightedText";
import { createStyles } from "./NoteCard.styles";

/** The checklist `lines` of a note that match a search, as checkboxes. */
export default function MatchingChecklistLines({ noteId, lines }) {
  const styles = useStyles(createStyles);
  const checkboxStyles = useStyles(createCheckboxStyles);
  const runWrite = useWrite();
  return lines.map(({ key, title, snippet, isChecked }) => (
    <Checkbox
      key={key}
      label={title}
      isChecked={isChecked}
      onChange={(isChecked) =>
        runWrite((transaction) =>
          setNoteLineChecked(transaction, noteId, key, isChecked),
        )
      }
      style={[checkboxStyles.row, styles.checklistLine]}
      markStyle={checkboxStyles.square}
    >
      <HighlightedText
        segments={snippet}
        color={isChecked ? "textSubtle" : "text"}
        style={[checkboxStyles.label, isChecked && styles.checkedText]}
      />
    </Checkbox>
  ));
}
