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
  onEdit,
  onMakeTask,
  onAddLinked,
  onLink,
  onConvert,
  onDelete,
}) {
  const isText = node.noteId === null;
  const isConvertible = isText && !node.task && !isBlank(node.text ?? "");
  return (
    <SheetContent
      title={isText ? "This idea" : "This note"}
      subtitle={getNodeName(node)}
    >
      <Group>
        {node.task && (
          <ListRow
            icon="check-circle"
            title="Open task"
            onPress={withSheetClosed(onOpen)}
          />
        )}
        {!isText && node.noteText !== null && (
          <ListRow
            icon="file-text"
            title="Open note"
            onPress={withSheetClosed(onOpen)}
          />
        )}
        {isText && (
          <ListRow
            icon="edit-3"
            title="Edit text"
            subtitle={node.task && "The card shows the task’s name"}
            onPress={withSheetClosed(onEdit)}
          />
        )}
        {isConvertible && (
          <ListRow
            icon="check-circle"
            title="Make task"
            accessory={null}
            onPress={withSheetClosed(onMakeTask)}
          />
        )}
        {(!isText || node.task) && (
          <ListRow
            icon="plus"
            title="Add a linked idea"
            onPress={onAddLinked}
          />
        )}
        {onLink && <ListRow icon="link" title="Link to…" onPress={onLink} />}
        {isConvertible && (
          <ListRow
            icon="file-plus"
            title="Make it a note"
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
