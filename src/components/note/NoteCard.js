import { View } from "react-native";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useServices } from "../../hooks/useServices";
import { useStyles } from "../../theme/useStyles";
import { memoByData } from "../common/memoByData";
import Touchable from "../common/Touchable";
import MatchingChecklistLines from "./MatchingChecklistLines";
import { createStyles } from "./NoteCard.styles";
import NoteCardDetails from "./NoteCardDetails";
import NoteCardText from "./NoteCardText";

const MENU_ACTIONS = [{ name: "longpress", label: "Pin, make task or delete" }];

/**
 * `note` is a result of `toNoteCard`. By default, pressing it opens the note. A long press
 * calls `onOpenMenu(note)`. With `isCheckable`, matching checklist lines are checkboxes.
 * `isLive` means that its list reads `note` again after each commit.
 */
function NoteCard({
  note,
  timeText,
  isCheckable = false,
  isLive = false,
  onPress,
  onOpenMenu,
}) {
  const styles = useStyles(createStyles);
  const { database } = useServices();
  const { openNote } = useRecordNavigation();
  const matchingLines = (isCheckable && note.checklist?.matchingLines) || [];
  const hasCheckboxes = matchingLines.length > 0;
  const menuProps = onOpenMenu && {
    onLongPress: () => onOpenMenu(note),
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction: () => onOpenMenu(note),
  };

  function openCard() {
    // A pending task can be a write to this note, or the reload that follows one.
    const isCurrent = isLive && database.isIdle();
    openNote(note.id, isCurrent ? note.initialBody : null);
  }

  return (
    <View style={styles.frame}>
      <Touchable
        onPress={onPress ?? openCard}
        style={styles.content}
        {...menuProps}
      >
        <NoteCardText
          title={note.title}
          snippet={hasCheckboxes && note.title ? [] : note.snippet}
          isSubdued={note.isDone}
        />
        <NoteCardDetails note={note} timeText={timeText} />
      </Touchable>
      {hasCheckboxes && (
        <MatchingChecklistLines noteId={note.id} lines={matchingLines} />
      )}
    </View>
  );
}

export default memoByData(NoteCard);
