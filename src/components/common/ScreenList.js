import { FlashList } from "@shopify/flash-list";
import { useContentPadding } from "../../hooks/useContentPadding";

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

// Anchoring would leave a row that is inserted at the top above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list of `rows`, each with a unique `key` and a `type`. */
export default function ScreenList({ rows, renderRow, ...props }) {
  const padding = useContentPadding();
  return (
    <FlashList
      testID="screen-list"
      data={rows}
      renderItem={({ item: row }) => renderRow(row)}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
    />
  );
}
