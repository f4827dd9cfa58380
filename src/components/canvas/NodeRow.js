import { getNodeText } from "../../domain/canvas/canvasText";
import { abbreviateText } from "../../domain/text";
import ListRow from "../common/ListRow";

const ROW_TEXT_LENGTH = 240;
const EMPTY_TEXT = "Nothing written yet";

/** The node's text is the title. While it is empty, the template's label is. */
export default function NodeRow({ node, onPress }) {
  const text = abbreviateText(getNodeText(node).trim(), ROW_TEXT_LENGTH);
  if (text === "") {
    return (
      <ListRow
        title={node.label ?? EMPTY_TEXT}
        subtitle={node.label && EMPTY_TEXT}
        onPress={onPress}
      />
    );
  }
  const noteCaption = node.noteId === null ? null : "Note";
  return (
    <ListRow
      aria-label={[node.label, text, noteCaption].filter(Boolean).join(", ")}
      title={text}
      subtitle={node.label ?? noteCaption}
      onPress={onPress}
    />
  );
}
