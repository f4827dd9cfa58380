import { View } from "react-native";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./CanvasMatchCard.styles";

/** A canvas title or a node that matched. Pressing it opens the canvas there. */
export default function CanvasMatchCard({
  match: { canvasId, nodeId, canvasTitle, snippet },
}) {
  const styles = useStyles(createStyles);
  const { openCanvas } = useRecordNavigation();
  return (
    <Touchable onPress={() => openCanvas(canvasId, nodeId)} style={styles.card}>
      <HighlightedText segments={snippet} numberOfLines={3} />
      <View style={styles.details}>
        <Icon name="map" size={14} color="textSubtle" />
        <AppText
          variant="caption"
          color="textSubtle"
          style={styles.canvasTitle}
        >
          {canvasTitle ?? "Canvas"}
        </AppText>
      </View>
    </Touchable>
  );
}
