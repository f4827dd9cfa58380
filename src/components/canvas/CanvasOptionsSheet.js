import { useCallback, useRef } from "react";
import { View } from "react-native";
import { saveEditedCanvasName } from "../../database/canvas/canvasEdits";
import { getCanvasContent } from "../../database/canvas/canvasRepository";
import {
  restoreCanvas,
  softDeleteCanvas,
} from "../../database/canvas/deletedCanvasRepository";
import { TABLE } from "../../database/events";
import { layOutBoard } from "../../domain/canvas/boardLayout";
import { formatCanvasAsText } from "../../domain/canvas/canvasText";
import { useJsonCanvasExport } from "../../hooks/canvas/useJsonCanvasExport";
import { useQuery } from "../../hooks/data/useQuery";
import { useUndoableWrite } from "../../hooks/data/useUndoableWrite";
import { useSheetDismissalGuard } from "../../hooks/editor/useSheetDismissalGuard";
import { useTextEditor } from "../../hooks/editor/useTextEditor";
import { shareText } from "../../presentation/shareText";
import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SectionLabel from "../common/SectionLabel";
import TitleEditorField from "../item/TitleEditorField";
import SheetContent from "../sheet/SheetContent";
import UnsavedTextSheet from "../sheet/UnsavedTextSheet";

const TABLES = [TABLE.canvases];

/** Renames, tidies, shares or deletes `canvas`. `onRenamed(undo)` is called on the first change of its name. */
export default function CanvasOptionsSheet({
  canvas,
  onRenamed,
  onTidyUp,
  onDeleted,
}) {
  const shareJsonCanvas = useJsonCanvasExport();
  const runUndoableWrite = useUndoableWrite();
  const { data: content } = useQuery(
    useCallback(
      (transaction) => getCanvasContent(transaction, canvas.id),
      [canvas.id],
    ),
    TABLES,
  );
  const hasRenamed = useRef(false);
  const titleEditor = useTextEditor(
    canvas.name,
    useCallback(
      async (transaction, name, baseName) => {
        const edit = await saveEditedCanvasName(
          transaction,
          canvas.id,
          name,
          baseName,
        );
        if (edit && !hasRenamed.current) onRenamed?.(edit.undo);
        hasRenamed.current = true;
      },
      [canvas.id, onRenamed],
    ),
  );
  const { isConfirming, cancelDismissal } = useSheetDismissalGuard(
    Boolean(titleEditor.errorMessage),
  );

  async function moveToRecentlyDeleted() {
    await titleEditor.flush();
    const isSaved = await runUndoableWrite({
      message: "Moved to Recently deleted",
      write: (transaction) => softDeleteCanvas(transaction, canvas.id),
      undo: (transaction) => restoreCanvas(transaction, canvas.id),
    });
    if (isSaved) onDeleted?.();
  }

  if (isConfirming)
    return (
      <UnsavedTextSheet
        onConfirm={titleEditor.discard}
        onCancel={cancelDismissal}
      />
    );
  return (
    <SheetContent title="This canvas">
      <View>
        <SectionLabel title="Name" isCompact />
        <TitleEditorField
          label="Canvas name"
          placeholder="Name"
          editor={titleEditor}
        />
      </View>
      <Group>
        {onTidyUp && (
          <ListRow
            icon="grid"
            title="Tidy up"
            subtitle="Arranges the ideas by their links"
            accessory={null}
            onPress={withSheetClosed(onTidyUp)}
          />
        )}
        <ListRow
          icon="share"
          title="Share as text"
          accessory={null}
          disabled={!content}
          onPress={() =>
            shareText(
              formatCanvasAsText(titleEditor.text, layOutBoard(content, 1)),
            )
          }
        />
        <ListRow
          icon="file"
          title="Share as a JSON Canvas file"
          accessory={null}
          disabled={!content}
          onPress={() => shareJsonCanvas(titleEditor.text, content)}
        />
        <ListRow
          icon="trash-2"
          title="Delete canvas"
          color="danger"
          accessory={null}
          onPress={withSheetClosed(moveToRecentlyDeleted)}
        />
      </Group>
    </SheetContent>
  );
}
