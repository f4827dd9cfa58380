import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SheetContent from "../sheet/SheetContent";
import MoveToTopRow from "./MoveToTopRow";
import SkipOccurrenceRow from "./SkipOccurrenceRow";

export default function ItemOptionsSheet({ item, onDelete }) {
  const isTask = item.kind === "task";
  const isOpenTask = isTask && item.status !== "done";
  return (
    <SheetContent title={isTask ? "This task" : "This event"}>
      <Group>
        {isOpenTask && item.recurrence && <SkipOccurrenceRow task={item} />}
        {isOpenTask && <MoveToTopRow task={item} />}
        <ListRow
          icon="trash-2"
          title="Delete"
          color="danger"
          accessory={null}
          onPress={withSheetClosed(onDelete)}
        />
      </Group>
    </SheetContent>
  );
}
