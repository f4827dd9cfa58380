import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCaptureDraft } from "../../hooks/useCaptureDraft";
import { useCaptureRequests } from "../../hooks/useCaptureRequests";
import { useDictation } from "../../hooks/useDictation";
import { useHaptics } from "../../hooks/useHaptics";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { showToast } from "../../utils/toast";
import AppTextInput from "../common/AppTextInput";
import Button from "../common/Button";
import FieldMessage from "../common/FieldMessage";
import MakeTaskSheet from "../item/MakeTaskSheet";
import { createStyles } from "./Composer.styles";
import DictationNotice from "./DictationNotice";
import DraftOffers from "./DraftOffers";
import ListeningStatus from "./ListeningStatus";
import LiveTranscript from "./LiveTranscript";
import MicrophoneButton from "./MicrophoneButton";

// A fixed share of the window keeps Save still, and above the keyboard.
const FIELD_HEIGHT_RATIO = 0.19;

export default function Composer() {
  const styles = useStyles(createStyles);
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_RATIO;
  const playHaptic = useHaptics();
  const navigation = useNavigation();
  const { shouldStack } = useTheme();
  const inputRef = useRef(null);
  const dictation = useDictation();
  const { isListening } = dictation;
  // iOS recreates a hidden input, which would raise the keyboard after each dictation.
  const hasListened = dictation.outcome !== null;

  useCaptureRequests({ inputRef, startRecording: dictation.startRecording });

  function confirmSave({ note, item }) {
    playHaptic();
    dictation.clearOutcome();
    if (item)
      showToast("Saved, and added to your planner", {
        label: "Edit",
        onPress: () => navigation.navigate("Item", { itemId: item.id }),
      });
    else
      showToast("Saved", {
        label: "Make task",
        onPress: () => openSheet(MakeTaskSheet, { note }),
      });
  }

  const draft = useCaptureDraft({ onSaved: confirmSave });
  // With large text the field has no room to spare, so the offers go below it.
  const offers = !isListening && <DraftOffers draft={draft} />;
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
            ref={inputRef}
            label="New note"
            placeholder="What’s on your mind?"
            variant="editor"
            autoFocus={!hasListened}
            multiline
            value={draft.body}
            onChangeText={draft.changeBody}
            style={[styles.input, isListening && styles.hidden]}
          />
          {!shouldStack && offers}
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
      {shouldStack && offers}
      <FieldMessage message={draft.errorMessage} />
      <DictationNotice dictation={dictation} />
    </View>
  );
}
