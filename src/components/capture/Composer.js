import { useWindowDimensions, View } from "react-native";
import { useCaptureDraft } from "../../hooks/useCaptureDraft";
import { useHaptics } from "../../hooks/useHaptics";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import { showToast } from "../../utils/toast";
import AppTextInput from "../common/AppTextInput";
import Button from "../common/Button";
import FieldMessage from "../common/FieldMessage";
import MakeTaskSheet from "../item/MakeTaskSheet";
import { createStyles } from "./Composer.styles";

// A fixed share of the window keeps Save still, and above the keyboard.
const FIELD_HEIGHT_RATIO = 0.18;

export default function Composer() {
  const styles = useStyles(createStyles);
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_RATIO;
  const playHaptic = useHaptics();

  function confirmSave(note) {
    playHaptic();
    showToast("Saved", {
      label: "Make task",
      onPress: () => openSheet(MakeTaskSheet, { note }),
    });
  }

  const draft = useCaptureDraft({ onSaved: confirmSave });
  return (
    <View style={styles.container}>
      <View style={styles.composer}>
        <View style={{ height: fieldHeight }}>
          <AppTextInput
            label="New note"
            placeholder="What’s on your mind?"
            variant="editor"
            autoFocus
            multiline
            value={draft.body}
            onChangeText={draft.changeBody}
            style={styles.input}
          />
        </View>
        <View style={styles.controls}>
          <Button
            label="Save"
            isDisabled={!draft.canSave}
            onPress={draft.saveNote}
            style={styles.saveButton}
          />
        </View>
      </View>
      <FieldMessage message={draft.errorMessage} />
    </View>
  );
}
