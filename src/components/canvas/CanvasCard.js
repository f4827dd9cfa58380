import { View } from "react-native";
import { toDateKey } from "../../domain/dates";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { formatCount } from "../../presentation/formatCount";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";
import { createStyles } from "./CanvasCard.styles";
import CanvasOptionsSheet from "./CanvasOptionsSheet";
import CanvasThumbnail from "./CanvasThumbnail";

export default function CanvasCard({ summary }) {
  const styles = useStyles(createStyles);
  const { openCanvas } = useRecordNavigation();
  const dayText = useDateFormat().formatDay(
    toDateKey(summary.editedAt),
    useToday(),
  );
  const { canvas } = summary.content;
  const details = `${formatCount(summary.nodeCount, "idea")} · ${dayText}`;
  const openOptions = () => openSheet(CanvasOptionsSheet, { canvas });

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${canvas.name}, ${details}`}
        onPress={() => openCanvas(summary.id)}
        onLongPress={openOptions}
        style={styles.content}
      >
        <View style={styles.thumbnail}>
          <CanvasThumbnail content={summary.content} />
        </View>
        <View style={styles.text}>
          <AppText variant="button" numberOfLines={2}>
            {canvas.name}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {details}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.optionsButton}>
        <IconButton
          label={`Options for ${canvas.name}`}
          icon="more-horizontal"
          variant="plain"
          onPress={openOptions}
        />
      </View>
    </View>
  );
}
