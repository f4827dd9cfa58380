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
import NoteCardText from "../note/NoteCardText";
import { createStyles } from "./DeletedRecordCard.styles";

/** A note or a canvas of `listSoftDeletedRecords`. A note can be opened to be read. */
export default function DeletedRecordCard({ record, onRestore, onPurge }) {
  const styles = useStyles(createStyles);
  const { openNote } = useRecordNavigation();
  const remainingDays = getRemainingDays(record.retainedSince, useNow());
  const remainingText =
    remainingDays === 0
      ? "Last day"
      : `${formatCount(remainingDays, "day")} left`;
  const { title, snippet } = createNotePreview(record.text);
  const isNote = record.type === "note";
  const content = (
    <>
      <NoteCardText title={title} snippet={snippet} />
      <AppText variant="caption" color="textSubtle">
        {isNote
          ? remainingText
          : `Canvas · ${formatCount(record.nodeCount, "idea")} · ${remainingText}`}
      </AppText>
    </>
  );
  return (
    <View style={styles.card}>
      {isNote ? (
        <Touchable onPress={() => openNote(record.id)} style={styles.text}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.text}>{content}</View>
      )}
      <ChipRow>
        <Chip
          label="Restore"
          icon="rotate-ccw"
          tone="accent"
          onPress={onRestore}
        />
        <Chip label="Delete now" onPress={onPurge} />
      </ChipRow>
    </View>
  );
}
