import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { View } from "react-native";
import CanvasCard from "../components/canvas/CanvasCard";
import NewCanvasSheet from "../components/canvas/NewCanvasSheet";
import Button from "../components/common/Button";
import EmptyState from "../components/feedback/EmptyState";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import Screen from "../components/screen/Screen";
import ScreenList from "../components/screen/ScreenList";
import { listCanvasSummaries } from "../database/canvas/canvasRepository";
import { TABLE } from "../database/events";
import { usePagedQuery } from "../hooks/data/usePagedQuery";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { useTheme } from "../theme/useTheme";
import { createStyles, NEW_BUTTON_CLEARANCE } from "./CanvasListScreen.styles";

const TABLES = [
  TABLE.canvases,
  TABLE.canvasNodes,
  TABLE.canvasLinks,
  TABLE.notes,
];

function buildGridRows(summaries, columnCount) {
  return Array.from(
    { length: Math.ceil(summaries.length / columnCount) },
    (_, rowIndex) => {
      const cells = Array.from(
        { length: columnCount },
        (_cell, column) => summaries[rowIndex * columnCount + column],
      );
      return { type: "cards", key: cells[0].id, cells };
    },
  );
}

export default function CanvasListScreen() {
  const styles = useStyles(createStyles);
  const { shouldStack } = useTheme();
  const query = usePagedQuery(listCanvasSummaries, TABLES);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen title="Canvas" isTab>
      <ScreenList
        ref={listRef}
        rows={buildGridRows(query.page?.results ?? [], shouldStack ? 1 : 2)}
        renderRow={({ cells }) => (
          <View style={styles.row}>
            {cells.map((summary, column) => (
              <View key={column} style={styles.cell}>
                {summary && <CanvasCard summary={summary} />}
              </View>
            ))}
          </View>
        )}
        floatingButtonClearance={NEW_BUTTON_CLEARANCE}
        onEndReached={query.loadMore}
        ListHeaderComponent={<QueryErrorBanner queries={[query]} />}
        ListEmptyComponent={
          query.page && (
            <EmptyState
              drawing="canvas"
              title="Room to think."
              message="Lay out ideas and notes, and draw how they connect."
            />
          )
        }
        ListFooterComponent={<View style={styles.buttonClearance} />}
      />
      <Button
        label="New"
        icon="plus"
        onPress={() => openSheet(NewCanvasSheet)}
        style={styles.newButton}
      />
    </Screen>
  );
}
