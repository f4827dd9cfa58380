import { MAX_SUBTASK_COUNT } from "../../domain/item/itemRules";
import CheckboxRow from "../common/CheckboxRow";
import Group from "../common/Group";
import FieldMessage from "../feedback/FieldMessage";

/** Reviews which of a note's `lines` become subtasks or tasks. */
export default function LineChecklist({ lines, selectedIndexes, onChange }) {
  return (
    <>
      <Group>
        {lines.slice(0, MAX_SUBTASK_COUNT).map((line, index) => (
          <CheckboxRow
            key={index}
            label={line}
            isChecked={selectedIndexes.includes(index)}
            onChange={(isChecked) => onChange(index, isChecked)}
          />
        ))}
      </Group>
      {lines.length > MAX_SUBTASK_COUNT && (
        <FieldMessage
          isError={false}
          message={`These are the first ${MAX_SUBTASK_COUNT} of ${lines.length} lines. The rest stay in the note.`}
        />
      )}
    </>
  );
}
