import { View } from "react-native";
import { useSuggestionActions } from "../../hooks/planner/useSuggestionActions";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { describeSuggestion } from "../../presentation/newTaskText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";
import { createStyles } from "./SuggestionRow.styles";

/** One to-do that was found in a note. Its text opens the note. */
export default function SuggestionRow({ suggestion, onAdded }) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const { acceptSuggestions, dismissSuggestion } =
    useSuggestionActions(onAdded);
  const { title } = suggestion.item;
  const description = describeSuggestion(
    suggestion,
    useToday(),
    useDateFormat(),
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, ${description}`}
        accessibilityHint="Opens the note"
        onPress={() => openNote(suggestion.noteId)}
        style={styles.content}
      >
        <AppText numberOfLines={3}>{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {description}
        </AppText>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          label={`Dismiss: ${title}`}
          icon="x"
          variant="plain"
          onPress={() => dismissSuggestion(suggestion)}
        />
        <Chip
          label="Add"
          aria-label={`Add: ${title}`}
          tone="accent"
          onPress={() => acceptSuggestions([suggestion])}
        />
      </View>
    </View>
  );
}
