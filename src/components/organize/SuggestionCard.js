import { useState } from "react";
import { View } from "react-native";
import { formatChecklistMarks } from "../../domain/note/checklistLines";
import { abbreviateText } from "../../domain/text";
import { describeSuggestions } from "../../presentation/suggestionText";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import CheckboxRow from "../common/CheckboxRow";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import TagNameSheet from "../note/TagNameSheet";
import { createStyles } from "./SuggestionCard.styles";

const NOTE_TEXT_LENGTH = 90;
const COLLAPSED_NOTE_COUNT = 6;
const formatNoteText = ({ noteText }) =>
  abbreviateText(
    formatChecklistMarks(noteText).trim().replace(/\s+/g, " "),
    NOTE_TEXT_LENGTH,
  );

/** One tag for one note, or for a group whose notes can be unticked. */
export default function SuggestionCard({ group, onEdit, onAccept, onReject }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, suggestions, excludedIds } = group;
  const includedCount = suggestions.filter(
    ({ id }) => !excludedIds.includes(id),
  ).length;
  // An unticked note keeps its checkbox when the rest of its group is gone.
  const isGroup = suggestions.length > 1 || includedCount === 0;
  // The button that expands the list takes the space of one note.
  const isCollapsed =
    !isExpanded && suggestions.length > COLLAPSED_NOTE_COUNT + 1;
  const visibleSuggestions = isCollapsed
    ? suggestions.slice(0, COLLAPSED_NOTE_COUNT)
    : suggestions;

  function renameTag() {
    openSheet(TagNameSheet, {
      title: "Name this tag",
      formKey: `suggestedTag-${name}`,
      initialName: name,
      getSubmitLabel: () => "Use this name",
      onSubmit(newName) {
        onEdit({ name: newName });
        return true;
      },
    });
  }

  function setIncluded(suggestionId, isIncluded) {
    onEdit({
      excludedIds: isIncluded
        ? excludedIds.filter((id) => id !== suggestionId)
        : [...excludedIds, suggestionId],
    });
  }

  return (
    <View style={styles.card}>
      <ChipRow>
        <Chip
          label={`#${name}`}
          aria-label={`Rename ${name}`}
          tone="accent"
          trailingIcon="edit-2"
          onPress={renameTag}
        />
        <AppText variant="caption" color="textSubtle" style={styles.reason}>
          {describeSuggestions(suggestions)}
        </AppText>
      </ChipRow>
      {isGroup ? (
        <View style={styles.notes}>
          {visibleSuggestions.map((suggestion) => (
            <CheckboxRow
              key={suggestion.id}
              label={formatNoteText(suggestion)}
              isChecked={!excludedIds.includes(suggestion.id)}
              onChange={(isChecked) => setIncluded(suggestion.id, isChecked)}
            />
          ))}
          {isCollapsed && (
            <Button
              label={`Show all ${suggestions.length} notes`}
              icon="chevron-down"
              variant="link"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      ) : (
        <AppText style={styles.singleNote}>
          {formatNoteText(suggestions[0])}
        </AppText>
      )}
      <ButtonRow>
        <Button label="No thanks" variant="secondary" onPress={onReject} />
        <Button
          label={isGroup ? "Group these" : "Add tag"}
          isDisabled={includedCount === 0}
          onPress={onAccept}
        />
      </ButtonRow>
    </View>
  );
}
