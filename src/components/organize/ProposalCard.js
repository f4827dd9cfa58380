import { View } from "react-native";
import { abbreviateText } from "../../domain/text";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import CheckboxRow from "../common/CheckboxRow";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import TagNameSheet from "../note/TagNameSheet";
import { createStyles } from "./ProposalCard.styles";

const NOTE_TEXT_LENGTH = 90;
const formatNoteText = ({ noteText }) =>
  abbreviateText(noteText.trim().replace(/\s+/g, " "), NOTE_TEXT_LENGTH);

/** One tag for one note, or for a group whose notes can be unticked. */
export default function ProposalCard({ proposal, onEdit, onAccept, onReject }) {
  const styles = useStyles(createStyles);
  const { tag, reason, suggestions, isGroup, excludedIds } = proposal;

  function renameTag() {
    openSheet(TagNameSheet, {
      title: "Name this tag",
      formKey: `proposalTag-${tag}`,
      initialName: tag,
      getSubmitLabel: () => "Use this name",
      onSubmit(name) {
        onEdit({ tag: name });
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
          label={`#${tag}`}
          aria-label={`Rename ${tag}`}
          tone="accent"
          trailingIcon="edit-2"
          onPress={renameTag}
        />
        <AppText variant="caption" color="textSubtle" style={styles.reason}>
          {reason}
        </AppText>
      </ChipRow>
      {isGroup ? (
        <View style={styles.notes}>
          {suggestions.map((suggestion) => (
            <CheckboxRow
              key={suggestion.id}
              label={formatNoteText(suggestion)}
              isChecked={!excludedIds.includes(suggestion.id)}
              onChange={(isChecked) => setIncluded(suggestion.id, isChecked)}
            />
          ))}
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
          isDisabled={excludedIds.length === suggestions.length}
          onPress={onAccept}
        />
      </ButtonRow>
    </View>
  );
}
