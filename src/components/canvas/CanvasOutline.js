import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { createGroupRows, createLabelRow } from "../../presentation/listRows";
import { useStyles } from "../../theme/useStyles";
import GroupRow from "../common/GroupRow";
import SectionLabel from "../common/SectionLabel";
import EmptyState from "../feedback/EmptyState";
import ScreenList from "../screen/ScreenList";
import { createStyles } from "./CanvasOutline.styles";
import LinkRow from "./LinkRow";
import NodeRow from "./NodeRow";

function buildSectionRows(type, title, records) {
  if (records.length === 0) return [];
  return [
    createLabelRow(type, title),
    ...createGroupRows(records, (record) => ({ type, key: record.id, record })),
  ];
}

/**
 * The canvas as a list of nodes and sentences. Every action needs only taps. It
 * keeps `selectedNode` in view, and gives `ref` the method `revealEdit`.
 */
export default function CanvasOutline({ ref, board, actions, selectedNode }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const rows = [
    ...buildSectionRows("node", "Ideas", board.nodes),
    ...buildSectionRows("link", "Links", board.links),
  ];
  // The id of a record to scroll to, as soon as it has a row.
  const pendingId = useRef(null);

  function scrollToPendingRow() {
    const index = rows.findIndex((row) => row.key === pendingId.current);
    if (index === -1) return;
    pendingId.current = null;
    listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function revealRecord(record) {
    pendingId.current = record?.id ?? null;
    scrollToPendingRow();
  }

  const revealSelection = useEffectEvent(() => {
    if (selectedNode) revealRecord(selectedNode);
  });
  useEffect(() => revealSelection(), [selectedNode?.id]);
  useEffect(scrollToPendingRow);
  useImperativeHandle(ref, () => ({
    revealEdit: ({ record }) => revealRecord(record),
  }));

  function renderRow({ type, title, record, isFirst, isLast }) {
    if (type === "label") return <SectionLabel title={title} />;
    return (
      <GroupRow isFirst={isFirst} isLast={isLast}>
        {type === "node" ? (
          <NodeRow node={record} onPress={() => actions.openNodeMenu(record)} />
        ) : (
          <LinkRow link={record} onPress={() => actions.openLink(record)} />
        )}
      </GroupRow>
    );
  }

  return (
    // The keyboard changes the height, which can hide the selected row.
    <View
      style={styles.column}
      onLayout={() => selectedNode && revealRecord(selectedNode)}
    >
      <ScreenList
        ref={listRef}
        rows={rows}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            drawing="canvas"
            title="An open space."
            message="Add an idea or a note below."
          />
        }
      />
    </View>
  );
}
