import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { hasReminder } from "../../domain/reminders/reminders";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDraft";
import { useCaptureRequests } from "../../hooks/capture/useCaptureRequests";
import { useChecklistOffer } from "../../hooks/capture/useChecklistOffer";
import { useDictation } from "../../hooks/capture/useDictation";
import { useItemOffer } from "../../hooks/capture/useItemOffer";
import { useReminderQuestion } from "../../hooks/reminders/useReminderQuestion";
import { useHaptics } from "../../hooks/useHaptics";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { describeAddedItems } from "../../presentation/itemText";
import { showToast } from "../../presentation/toast";
import { useReloadBlocker } from "../../stores/reloadStore";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import CleanupChip from "../ai/CleanupChip";
import { DRAFT_TARGET } from "../ai/cleanupTargets";
import AppTextInput from "../common/AppTextInput";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import FieldMessage from "../feedback/FieldMessage";
import MakeTaskSheet from "../item/MakeTaskSheet";
import PastEventWarning from "../item/PastEventWarning";
import { createStyles } from "./Composer.styles";
import DictationNotice from "./DictationNotice";
import ItemOfferChip from "./ItemOfferChip";
import ListeningStatus from "./ListeningStatus";
import LiveTranscript from "./LiveTranscript";
import MicrophoneButton from "./MicrophoneButton";
import OfferReviewSheet from "./OfferReviewSheet";
import ReminderPermissionRequest from "./ReminderPermissionRequest";
import ReminderQuestion from "./ReminderQuestion";

const MIN_HEIGHT_FOR_INNER_CHIPS = 700;

/** The field grows with the draft until the card and its chips fill `maxHeight`. */
export default function Composer({ maxHeight }) {
  const styles = useStyles(createStyles);
  const { textScale, space, targetSize } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { openItem } = useRecordNavigation();
  const playHaptic = useHaptics();
  const inputRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const dictation = useDictation();
  const reminderQuestion = useReminderQuestion();
  const { isListening } = dictation;
  useReloadBlocker(isListening);
  useCaptureRequests({ inputRef, startRecording: dictation.startRecording });

  function confirmSave({ note, items, hiddenCount }) {
    playHaptic();
    dictation.clearOutcome();
    reminderQuestion.askAbout(items);
    if (items.length > 0)
      showToast(
        `Saved. ${describeAddedItems(items, hiddenCount)}`,
        items.length === 1
          ? { label: "Edit", onPress: () => openItem(items[0].id) }
          : undefined,
      );
    else
      showToast("Saved", {
        label: "Make task",
        onPress: () => openSheet(MakeTaskSheet, { note }),
      });
  }

  const checklistOffer = useChecklistOffer();
  const draft = useCaptureDraft({ onSaved: confirmSave });
  const itemOffer = useItemOffer();
  const { acceptedItems } = itemOffer;

  function openReview() {
    const offer = itemOffer.buildDraftOffer();
    if (offer.entries.length > 0)
      openSheet(OfferReviewSheet, { offer, saveNote: draft.saveNote });
  }

  const offerChip = !isListening && itemOffer.offer && (
    <ItemOfferChip itemOffer={itemOffer} onReview={openReview} />
  );
  const cleanupChip = !isListening && draft.isDictated && (
    <CleanupChip text={draft.body} target={DRAFT_TARGET} />
  );
  const checklistChip = !isListening && checklistOffer.isOffered && (
    <Chip
      role="checkbox"
      label="As a checklist"
      icon={checklistOffer.isAccepted ? "check" : "list"}
      isSelected={checklistOffer.isAccepted}
      onPress={checklistOffer.toggleOffer}
    />
  );
  // The chips have reserved room inside the card, or else go below it, so that
  // they never cover the text or move Save.
  const hasInnerChips = windowHeight / textScale >= MIN_HEIGHT_FOR_INNER_CHIPS;
  // One chip fits beside Save, and Clean up has priority.
  const isChecklistChipInner =
    hasInnerChips && !draft.isDictated && textScale <= 1;
  const outerChipsHeight = hasInnerChips ? 0 : targetSize + space.md;
  const maxFieldHeight = Math.max(
    styles.field.minHeight,
    maxHeight - footerHeight - outerChipsHeight - space.lg,
  );

  return (
    <View style={styles.container}>
      <View style={styles.composer}>
        <View style={[styles.field, { maxHeight: maxFieldHeight }]}>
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
        <View
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          {hasInnerChips && (
            <ChipRow style={styles.offerSlot}>{offerChip}</ChipRow>
          )}
          <View style={styles.controls}>
            {dictation.availability === "available" && (
              <MicrophoneButton
                isListening={isListening}
                onPress={
                  isListening
                    ? dictation.stopRecording
                    : dictation.startRecording
                }
              />
            )}
            {hasInnerChips && cleanupChip}
            {isChecklistChipInner && checklistChip}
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
          <FieldMessage message={draft.errorMessage} style={styles.error} />
        </View>
      </View>
      {!hasInnerChips && (offerChip || cleanupChip || checklistChip) && (
        <ChipRow>
          {offerChip}
          {cleanupChip}
          {checklistChip}
        </ChipRow>
      )}
      {hasInnerChips && !isChecklistChipInner && checklistChip && (
        <ChipRow>{checklistChip}</ChipRow>
      )}
      {acceptedItems.length === 1 && (
        <PastEventWarning item={acceptedItems[0]} />
      )}
      {reminderQuestion.isOpen && (
        <ReminderQuestion
          onAccept={reminderQuestion.acceptReminders}
          onDecline={reminderQuestion.declineReminders}
        />
      )}
      {(acceptedItems.some(hasReminder) || reminderQuestion.isAccepted) && (
        <ReminderPermissionRequest />
      )}
      <DictationNotice dictation={dictation} />
    </View>
  );
}
