import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SegmentedControl from "../common/SegmentedControl";
import SheetContent from "../sheet/SheetContent";

const SORT_ORDERS = { newest: "Newest first", oldest: "Oldest first" };

/** A null `sortOrder` hides the sort control. */
export default function LibraryOptionsSheet({ sortOrder, onSort, onNavigate }) {
  return (
    <SheetContent title="Library options">
      {sortOrder !== null && (
        <SegmentedControl
          label="Order"
          options={SORT_ORDERS}
          value={sortOrder}
          onChange={(order) => withSheetClosed(() => onSort(order))()}
        />
      )}
      <Group>
        <ListRow
          icon="trash-2"
          title="Recently deleted"
          onPress={withSheetClosed(() => onNavigate("DeletedNotes"))}
        />
        <ListRow
          icon="download"
          title="Import"
          onPress={withSheetClosed(() => onNavigate("Import"))}
        />
      </Group>
    </SheetContent>
  );
}
