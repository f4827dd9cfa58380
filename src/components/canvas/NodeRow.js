import { getCardText } from "../../domain/canvas/canvasText";
import { getTaskDay } from "../../domain/canvas/nodeLayout";
import { abbreviateText } from "../../domain/text";
import { useDateFormat, useToday } from "../../stores/clockStore";
import ListRow from "../common/ListRow";

const ROW_TEXT_LENGTH = 240;
const EMPTY_TEXT = "Nothing written yet";

function getTypeCaption({ task, noteId }) {
  if (task) return task.status === "done" ? "Done" : "Task";
  return noteId === null ? null : "Note";
}

/** The node's text is the title. While it is empty, the template's label is. */
export default function NodeRow({ node, onPress }) {
  const { formatDay } = useDateFormat();
  const today = useToday();
  const text = abbreviateText(getCardText(node).trim(), ROW_TEXT_LENGTH);
  if (text === "") {
    return (
      <ListRow
        title={node.label ?? EMPTY_TEXT}
        subtitle={node.label && EMPTY_TEXT}
        onPress={onPress}
      />
    );
  }
  const day = getTaskDay(node.task);
  const details = [getTypeCaption(node), day && formatDay(day, today)];
  return (
    <ListRow
      aria-label={[node.label, text, ...details].filter(Boolean).join(", ")}
      title={text}
      subtitle={[node.label, ...details].filter(Boolean).join(" · ")}
      onPress={onPress}
    />
  );
}
