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

/** The canvas as a list of nodes and sentences. Every action needs only taps. */
export default function CanvasOutline({ board, actions }) {
  const styles = useStyles(createStyles);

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
    <View style={styles.column}>
      <ScreenList
        rows={[
          ...buildSectionRows("node", "Ideas", board.nodes),
          ...buildSectionRows("link", "Links", board.links),
        ]}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            title="An open space."
            message="Add an idea or a note below."
          />
        }
        ListFooterComponent={<View style={styles.toolbarClearance} />}
      />
    </View>
  );
}
