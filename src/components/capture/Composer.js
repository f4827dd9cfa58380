import { useWindowDimensions, View } from "react-native";
import { useCaptureDraft } from "../../hooks/useCaptureDraft";
import { useDictation } from "../../hooks/useDictation";
import { useHaptics } from "../../hooks/useHaptics";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import { showToast } from "../../utils/toast";
import CleanupChip from "../ai/CleanupChip";
import { DRAFT_TARGET } from "../ai/cleanupTargets";
import AppTextInput from "../common/AppTextInput";
import Button from "../common/Button";
import ChipRow from "../common/ChipRow";
import FieldMessage from "../common/FieldMessage";
import MakeTaskSheet from "../item/MakeTaskSheet";
import { createStyles } from "./Composer.styles";
import DictationNotice from "./DictationNotice";
import ListeningStatus from "./ListeningStatus";
import LiveTranscript from "./LiveTranscript";
import MicrophoneButton from "./MicrophoneButton";

// A fixed share of the window keeps Save still, and above the keyboard.
const FIELD_HEIGHT_RATIO = 0.19;

export default function Composer() {
  const styles = useStyles(createStyles);
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_RATIO;
  const playHaptic = useHaptics();
  const dictation = useDictation();
  const { isListening } = dictation;

  function confirmSave(note) {
    playHaptic();
    dictation.clearOutcome();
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
          {isListening && (
            <LiveTranscript
              body={draft.body}
              interimText={dictation.interimText}
            />
          )}
          <AppTextInput
            label="New note"
            placeholder="What’s on your mind?"
            variant="editor"
            autoFocus
            multiline
            value={draft.body}
            onChangeText={draft.changeBody}
            style={[styles.input, isListening && styles.hidden]}
          />
          {!isListening && draft.isDictated && (
            <ChipRow style={styles.offers}>
              <CleanupChip text={draft.body} target={DRAFT_TARGET} />
            </ChipRow>
          )}
        </View>
        <View style={styles.controls}>
          {dictation.availability === "available" && (
            <MicrophoneButton
              isListening={isListening}
              onPress={
                isListening ? dictation.stopRecording : dictation.startRecording
              }
            />
          )}
          {isListening ? (
            <ListeningStatus />
          ) : (
            <Button
              label="Save"
              isDisabled={!draft.canSave}
              onPress={draft.saveNote}
              style={styles.saveButton}
            />
          )}
        </View>
      </View>
      <FieldMessage message={draft.errorMessage} />
      <DictationNotice dictation={dictation} />
    </View>
  );
}
