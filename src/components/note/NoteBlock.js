import { memo, useEffect, useRef } from "react";
import { View } from "react-native";
import { isBlockChecked, isChecklistBlock } from "../../domain/note/bodyBlocks";
import { useHaptics } from "../../hooks/useHaptics";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "../common/AppTextInput";
import Checkbox from "../common/Checkbox";
import { createStyles as createCheckboxStyles } from "../common/Checkbox.styles";
import { createStyles } from "./NoteBody.styles";

/** The field of one `useBodyBlocks` block, with a checkbox if it is a checklist line. */
function NoteBlock({
  block,
  actions,
  placeholder,
  isHeading,
  isReadOnly,
  isFocusRequested,
}) {
  const styles = useStyles(createStyles);
  const checkboxStyles = useStyles(createCheckboxStyles);
  const playHaptic = useHaptics();
  const inputRef = useRef(null);
  const { id, text } = block;
  const isChecklistLine = isChecklistBlock(block);
  const isChecked = isBlockChecked(block);

  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current.focus();
    actions.clearFocusRequest();
  }, [isFocusRequested, actions]);

  function setChecked(isNowChecked) {
    playHaptic();
    actions.setChecked(id, isNowChecked);
  }

  function handleKeyPress(event) {
    if (event.nativeEvent.key !== "Backspace" || text !== "") return;
    // The key must not also delete a character of the field that takes the focus.
    event.preventDefault();
    actions.removeBlock(id);
  }

  return (
    <View style={styles.row}>
      {isChecklistLine && (
        <Checkbox
          label={text || "Empty line"}
          isChecked={isChecked}
          disabled={isReadOnly}
          onChange={setChecked}
          style={styles.checkbox}
          markStyle={checkboxStyles.square}
        />
      )}
      <View style={styles.field}>
        <AppTextInput
          ref={inputRef}
          label={isChecklistLine ? "Checklist line" : "Note text"}
          placeholder={placeholder}
          variant="editor"
          multiline
          scrollEnabled={false}
          readOnly={isReadOnly}
          value={text}
          selection={
            isFocusRequested
              ? { start: text.length, end: text.length }
              : undefined
          }
          onChangeText={(nextText) => actions.changeText(id, nextText)}
          onKeyPress={handleKeyPress}
          onBlur={() => actions.finishEditing(id)}
          style={[
            styles.input,
            isHeading && styles.heading,
            isChecked && styles.checked,
          ]}
        />
      </View>
    </View>
  );
}

export default memo(NoteBlock);
