import { moveTaskToTop } from "../../database/item/itemRepository";
import { useWrite } from "../../hooks/data/useWrite";
import { showToast } from "../../presentation/toast";
import { withSheetClosed } from "../../stores/sheetStore";
import ListRow from "../common/ListRow";

/** A row of `ItemOptionsSheet` that orders `task` first within its date. */
export default function MoveToTopRow({ task }) {
  const runWrite = useWrite();

  async function moveToTop() {
    const { isSaved } = await runWrite((transaction) =>
      moveTaskToTop(transaction, task.id),
    );
    if (isSaved)
      showToast(
        task.dueDate
          ? "Now first for its day"
          : "Now first of the undated tasks",
      );
  }

  return (
    <ListRow
      icon="chevrons-up"
      title="Move to top"
      accessory={null}
      onPress={withSheetClosed(moveToTop)}
    />
  );
}
