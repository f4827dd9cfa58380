import { View } from "react-native";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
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
 */
function NoteCard({
  note,
  timeText,
  isCheckable = false,
  onPress,
  onOpenMenu,
}) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const matchingLines = (isCheckable && note.checklist?.matchingLines) || [];
  const hasCheckboxes = matchingLines.length > 0;
  const menuProps = onOpenMenu && {
    onLongPress: () => onOpenMenu(note),
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction: () => onOpenMenu(note),
  };

  return (
    <View style={styles.frame}>
      <Touchable
        onPress={onPress ?? (() => openNote(note.id))}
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
