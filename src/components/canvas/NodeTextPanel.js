import { useIsFocused } from "@react-navigation/native";
import { useCallback, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { saveEditedNodeText } from "../../database/canvas/canvasEdits";
import { useTextEditor } from "../../hooks/editor/useTextEditor";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "../common/AppTextInput";
import IconButton from "../common/IconButton";
import FieldMessage from "../feedback/FieldMessage";
import UnsavedTextGuard from "../screen/UnsavedTextGuard";
import { createStyles } from "./NodeTextPanel.styles";

/** Edits a text node above the keyboard. The whole edit is one step of Undo. */
export default function NodeTextPanel({
  ref,
  node,
  onFirstEdit,
  onOpenMenu,
  onClose,
}) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasEdited = useRef(false);

  const saveText = useCallback(
    async (transaction, text, baseText) => {
      const edit = await saveEditedNodeText(
        transaction,
        node.id,
        text,
        baseText,
      );
      if (edit && !hasEdited.current) onFirstEdit(edit.undo);
      hasEdited.current = true;
    },
    [node.id, onFirstEdit],
  );
  const editor = useTextEditor(node.text ?? "", saveText, { canBeEmpty: true });

  async function finishEditing() {
    if (await editor.flush()) onClose({ isAbandoned: !hasEdited.current });
  }

  async function openMenu() {
    if (!(await editor.flush())) return;
    onClose({ isAbandoned: false });
    onOpenMenu({ ...node, text: editor.text });
  }

  useImperativeHandle(ref, () => ({ finishEditing }));
  useHardwareBack(useIsFocused() && !editor.errorMessage, finishEditing);

  return (
    <View
      style={[styles.panel, { paddingBottom: isKeyboardVisible ? 0 : bottom }]}
    >
      <UnsavedTextGuard editor={editor} />
      <View style={styles.content}>
        <FieldMessage message={editor.errorMessage} />
        <View style={styles.row}>
          <AppTextInput
            label="Idea text"
            placeholder={node.label ?? "Write an idea"}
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
            onPress={openMenu}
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
