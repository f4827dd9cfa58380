import { getNodeName } from "../../domain/canvas/canvasText";
import { isBlank } from "../../domain/text";
import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SheetContent from "../sheet/SheetContent";

/** The actions on one node. `onLink` is null when it is the only node. */
export default function NodeSheet({
  node,
  onOpen,
  onLink,
  onConvert,
  onDelete,
}) {
  const isText = node.noteId === null;
  return (
    <SheetContent
      title={isText ? "This idea" : "This note"}
      subtitle={getNodeName(node)}
    >
      <Group>
        {(isText || node.noteText !== null) && (
          <ListRow
            icon={isText ? "edit-3" : "file-text"}
            title={isText ? "Edit text" : "Open note"}
            onPress={withSheetClosed(onOpen)}
          />
        )}
        {onLink && <ListRow icon="link" title="Link to…" onPress={onLink} />}
        {isText && !isBlank(node.text ?? "") && (
          <ListRow
            icon="file-plus"
            title="Make it a note"
            subtitle="Then it can become a task too"
            accessory={null}
            onPress={withSheetClosed(onConvert)}
          />
        )}
        <ListRow
          icon="trash-2"
          title="Remove from canvas"
          color="danger"
          accessory={null}
          onPress={withSheetClosed(onDelete)}
        />
      </Group>
    </SheetContent>
  );
}
