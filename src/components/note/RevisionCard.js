import { useMemo, useState } from "react";
import { View } from "react-native";
import { highlightRevision } from "../../domain/note/revisionExcerpt";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import HighlightedText from "../common/HighlightedText";
import Touchable from "../common/Touchable";
import { createStyles } from "./RevisionCard.styles";

/** A revision, with the words that `currentBody` lacks marked. `onRestore` may be null. */
export default function RevisionCard({ revision, currentBody, onRestore }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const time = useDateFormat().formatDayAndTime(
    revision.replacedAt,
    useToday(),
  );
  const { whole, excerpt } = useMemo(
    () => highlightRevision(revision.body, currentBody),
    [revision.body, currentBody],
  );

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" color="textSubtle">
          {time}
        </AppText>
        {onRestore && (
          <Chip
            label="Restore"
            aria-label={`Restore the version from ${time}`}
            icon="rotate-ccw"
            onPress={onRestore}
          />
        )}
      </View>
      {excerpt && !isExpanded ? (
        <Touchable onPress={() => setIsExpanded(true)} style={styles.excerpt}>
          <HighlightedText segments={excerpt} />
          <AppText variant="captionStrong" color="accent">
            Show all
          </AppText>
        </Touchable>
      ) : (
        <HighlightedText segments={whole} selectable />
      )}
    </View>
  );
}
