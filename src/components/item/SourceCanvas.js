import { View } from "react-native";
import { abbreviateText } from "../../domain/text";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SectionLabel from "../common/SectionLabel";

const NODE_TEXT_LENGTH = 240;

/** The idea that a task was made from. Pressing it opens the canvas there. */
export default function SourceCanvas({ source: { node, canvasName }, style }) {
  const { openCanvas } = useRecordNavigation();
  const nodeText = abbreviateText(node.text?.trim() ?? "", NODE_TEXT_LENGTH);
  return (
    <View style={style}>
      <SectionLabel title="From your canvas" isCompact />
      <Group>
        <ListRow
          icon="map"
          title={canvasName}
          subtitle={nodeText === canvasName ? null : nodeText}
          onPress={() => openCanvas(node.canvasId, node.id)}
        />
      </Group>
    </View>
  );
}
