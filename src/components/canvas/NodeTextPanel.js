import { useIsFocused } from "@react-navigation/native";
import { useImperativeHandle } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isBlank } from "../../domain/text";
import { useNodeEditor } from "../../hooks/canvas/useNodeEditor";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppTextInput from "../common/AppTextInput";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import IconButton from "../common/IconButton";
import FieldMessage from "../feedback/FieldMessage";
import UnsavedTextGuard from "../screen/UnsavedTextGuard";
import { createStyles } from "./NodeTextPanel.styles";

/** Edits a text `node`, or the `draft` of a new one, above the keyboard. */
export default function NodeTextPanel({
  ref,
  node,
  draft,
  history,
  actions,
  onDraftSaved,
  onClose,
}) {
  const styles = useStyles(createStyles);
  // With large text, icons would wrap the chips onto a second row.
  const { shouldStack: isCompact } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { editor, getNode } = useNodeEditor({
    node,
    draft,
    history,
    onDraftSaved,
  });
  const hasText = !isBlank(editor.text);
  const isStored = hasText || !draft;

  async function finishEditing() {
    if (await editor.flush()) onClose();
  }

  const closeAndRun = useSingleFlight(async (action) => {
    if (!(await editor.flush())) return;
    onClose();
    await action(getNode());
  });

  useImperativeHandle(ref, () => ({ finishEditing }));
  useHardwareBack(useIsFocused() && !editor.errorMessage, finishEditing);

  return (
    <View
      style={[styles.panel, { paddingBottom: isKeyboardVisible ? 0 : bottom }]}
    >
      <UnsavedTextGuard editor={editor} />
      <View style={styles.content}>
        <FieldMessage message={editor.errorMessage} />
        {isStored && (
          <ChipRow>
            {hasText && !node?.task && (
              <Chip
                label="Make task"
                icon={isCompact ? null : "check-circle"}
                onPress={() => closeAndRun(actions.makeTask)}
              />
            )}
            <Chip
              label="Linked idea"
              aria-label="Add a linked idea"
              icon={isCompact ? null : "plus"}
              onPress={() => closeAndRun(actions.addLinkedNode)}
            />
          </ChipRow>
        )}
        <View style={styles.row}>
          <AppTextInput
            label="Idea text"
            placeholder={node?.label ?? "Write an idea"}
            autoFocus
            multiline
            value={editor.text}
            onChangeText={editor.changeText}
            style={styles.input}
          />
          <IconButton
            label="More for this idea"
            icon="more-horizontal"
            variant="muted"
            isDisabled={!isStored}
            onPress={() => closeAndRun(actions.openNodeMenu)}
          />
          <IconButton
            label="Done"
            icon="check"
            variant="primary"
            onPress={finishEditing}
          />
        </View>
      </View>
    </View>
  );
}
