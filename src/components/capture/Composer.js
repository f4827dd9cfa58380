import { useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDraft";
import { useCaptureRequests } from "../../hooks/capture/useCaptureRequests";
import { useDictation } from "../../hooks/capture/useDictation";
import { useHaptics } from "../../hooks/useHaptics";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { showToast } from "../../presentation/toast";
import { useReloadBlocker } from "../../stores/reloadStore";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import CleanupChip from "../ai/CleanupChip";
import { DRAFT_TARGET } from "../ai/cleanupTargets";
import AppTextInput from "../common/AppTextInput";
import Button from "../common/Button";
import ChipRow from "../common/ChipRow";
import FieldMessage from "../feedback/FieldMessage";
import MakeTaskSheet from "../item/MakeTaskSheet";
import { createStyles } from "./Composer.styles";
import DateOfferChip from "./DateOfferChip";
import DictationNotice from "./DictationNotice";
import ListeningStatus from "./ListeningStatus";
import LiveTranscript from "./LiveTranscript";
import MicrophoneButton from "./MicrophoneButton";
import ReminderPermissionRequest from "./ReminderPermissionRequest";

// A fixed share of the window keeps Save still, and above the keyboard.
const FIELD_HEIGHT_RATIO = 0.155;
const MIN_HEIGHT_FOR_INNER_CHIPS = 700;

export default function Composer() {
  const styles = useStyles(createStyles);
  const { textScale } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { openItem } = useRecordNavigation();
  const playHaptic = useHaptics();
  const inputRef = useRef(null);
  const dictation = useDictation();
  const { isListening } = dictation;
  useReloadBlocker(isListening);
  useCaptureRequests({ inputRef, startRecording: dictation.startRecording });

  function confirmSave({ note, item }) {
    playHaptic();
    dictation.clearOutcome();
    if (item)
      showToast("Saved, and added to your planner", {
        label: "Edit",
        onPress: () => openItem(item.id),
      });
    else
      showToast("Saved", {
        label: "Make task",
        onPress: () => openSheet(MakeTaskSheet, { note }),
      });
  }

  const draft = useCaptureDraft({ onSaved: confirmSave });
  const dateChip = !isListening && draft.dateOffer.itemFields && (
    <DateOfferChip offer={draft.dateOffer} />
  );
  const cleanupChip = !isListening && draft.isDictated && (
    <CleanupChip text={draft.body} target={DRAFT_TARGET} />
  );
  // The chips have reserved room inside the card, or else go below it, so that
  // they never cover the text or move Save.
  const hasInnerChips = windowHeight / textScale >= MIN_HEIGHT_FOR_INNER_CHIPS;

  return (
    <View style={styles.container}>
      <View style={styles.composer}>
        <View
          style={[styles.field, { height: windowHeight * FIELD_HEIGHT_RATIO }]}
        >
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
            // iOS recreates a hidden input, which would raise the keyboard after each dictation.
            autoFocus={dictation.outcome === null}
            multiline
            value={draft.body}
            onChangeText={draft.changeBody}
            style={[styles.input, isListening && styles.hidden]}
          />
        </View>
        {hasInnerChips && <ChipRow style={styles.dateSlot}>{dateChip}</ChipRow>}
        <View style={styles.controls}>
          {dictation.availability === "available" && (
            <MicrophoneButton
              isListening={isListening}
              onPress={
                isListening ? dictation.stopRecording : dictation.startRecording
              }
            />
          )}
          {hasInnerChips && cleanupChip}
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
      {!hasInnerChips && (dateChip || cleanupChip) && (
        <ChipRow>
          {dateChip}
          {cleanupChip}
        </ChipRow>
      )}
      {draft.dateOffer.isReminderAccepted && <ReminderPermissionRequest />}
      <DictationNotice dictation={dictation} />
    </View>
  );
}
