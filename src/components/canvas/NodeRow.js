import { getNodeText } from "../../domain/canvas/canvasText";
import { abbreviateText } from "../../domain/text";
import ListRow from "../common/ListRow";

const ROW_TEXT_LENGTH = 240;

export default function NodeRow({ node, onPress }) {
  const text =
    abbreviateText(getNodeText(node).trim(), ROW_TEXT_LENGTH) ||
    "Nothing written yet";
  const noteCaption = node.noteId === null ? null : "Note";
  return (
    <ListRow
      title={node.label ?? text}
      subtitle={node.label ? text : noteCaption}
      onPress={onPress}
    />
  );
}
