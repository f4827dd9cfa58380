import { View } from "react-native";
import { getRemainingDays } from "../../domain/note/noteRules";
import { createSnippet } from "../../domain/search/highlight";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { formatCount } from "../../presentation/formatCount";
import { useNow } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import HighlightedText from "../common/HighlightedText";
import Touchable from "../common/Touchable";
import { createStyles } from "./DeletedNoteCard.styles";

export default function DeletedNoteCard({ note, onRestore, onPurge }) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const remainingDays = getRemainingDays(note.deletedAt, useNow());
  return (
    <View style={styles.card}>
      <Touchable onPress={() => openNote(note.id)} style={styles.text}>
        <HighlightedText
          segments={createSnippet(note.body, "")}
          numberOfLines={3}
        />
        <AppText variant="caption" color="textSubtle">
          {remainingDays === 0
            ? "Last day"
            : `${formatCount(remainingDays, "day")} left`}
        </AppText>
      </Touchable>
      <ChipRow>
        <Chip label="Restore" icon="rotate-ccw" onPress={onRestore} />
        <Chip label="Delete now" tone="danger" onPress={onPurge} />
      </ChipRow>
    </View>
  );
}
