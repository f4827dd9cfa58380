import { View } from "react-native";
import { getDraftStatus, setDraftBody } from "../../hooks/capture/draftText";
import { useDraftStore } from "../../stores/draftStore";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "../common/AppTextInput";
import Button from "../common/Button";
import SectionLabel from "../common/SectionLabel";
import FieldMessage from "../feedback/FieldMessage";
import { createStyles } from "./RepairCapture.styles";

/** The Capture field while the database is damaged. `repair` is the result of `useRepair`. */
export default function RepairCapture({ repair }) {
  const styles = useStyles(createStyles);
  const body = useDraftStore((draft) => draft.body);
  const { canSave, errorMessage } = getDraftStatus(body, repair.captureError);
  const savedMessage =
    repair.isNoteSaved && "Saved. It will be in your Library with the rest.";
  return (
    <View style={styles.container}>
      <SectionLabel title="You can still write things down" isCompact />
      <View style={styles.card}>
        <AppTextInput
          label="New note"
          placeholder="What’s on your mind?"
          variant="editor"
          multiline
          readOnly={repair.isOpeningApp}
          value={body}
          onChangeText={setDraftBody}
          style={styles.input}
        />
        <Button
          label="Save"
          variant="secondary"
          isDisabled={!canSave}
          onPress={repair.saveNote}
          style={styles.saveButton}
        />
      </View>
      <FieldMessage
        style={styles.message}
        message={errorMessage ?? savedMessage}
        isError={Boolean(errorMessage)}
      />
    </View>
  );
}
