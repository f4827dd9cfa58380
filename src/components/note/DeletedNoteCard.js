import { View } from "react-native";
import { createNotePreview } from "../../domain/note/notePreview";
import { getRemainingDays } from "../../domain/note/noteRules";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { formatCount } from "../../presentation/formatCount";
import { useNow } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Touchable from "../common/Touchable";
import { createStyles } from "./DeletedNoteCard.styles";
import NoteCardText from "./NoteCardText";

export default function DeletedNoteCard({ note, onRestore, onPurge }) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const remainingDays = getRemainingDays(note.deletedAt, useNow());
  const { title, snippet } = createNotePreview(note.body);
  return (
    <View style={styles.card}>
      <Touchable onPress={() => openNote(note.id)} style={styles.text}>
        <NoteCardText title={title} snippet={snippet} />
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
