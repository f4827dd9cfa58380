import { FlashList } from "@shopify/flash-list";
import { memo, useCallback } from "react";
import { useContentPadding } from "../../hooks/useContentPadding";
import { useIsAfterFirstFrame } from "../../hooks/useIsAfterFirstFrame";
import { memoByData } from "../common/memoByData";
import ScreenToast from "./ScreenToast";

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

// Anchoring would leave a row that is inserted at the top above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };
// About one row beyond each edge. Every further row delays a change of content.
const DRAW_DISTANCE = 100;

const ListRowContent = memoByData(function ListRowContent({ row, renderRow }) {
  return renderRow(row);
});

/**
 * A virtualized list of `rows`: plain data, each with a unique `key` and a `type`.
 * While `renderRow` keeps its identity, a row renders only when its data changes.
 * After a change of `contentKey`, the rows beyond the edges wait for the next frame.
 * The toast is below the list, and `floatingButtonClearance` points above its frame's bottom.
 */
function ScreenList({
  rows,
  renderRow,
  contentKey,
  floatingButtonClearance,
  ...props
}) {
  const isContentDrawn = useIsAfterFirstFrame(contentKey);
  const padding = useContentPadding();
  const renderItem = useCallback(
    ({ item }) => <ListRowContent row={item} renderRow={renderRow} />,
    [renderRow],
  );
  return (
    <>
      <FlashList
        testID="screen-list"
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        drawDistance={isContentDrawn ? DRAW_DISTANCE : 0}
        contentContainerStyle={padding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        {...props}
      />
      <ScreenToast minBottomPadding={floatingButtonClearance} />
    </>
  );
}

export default memo(ScreenList);
