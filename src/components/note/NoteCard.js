import { memo } from "react";
import { View } from "react-native";
import { highlightText } from "../../domain/search/highlight";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { isEqualData } from "../../utils/isEqualData";
import AppText from "../common/AppText";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./NoteCard.styles";

const ITEM_BADGES = {
  task: { icon: "check-circle", label: "Task" },
  event: { icon: "calendar", label: "Event" },
};
const MAX_VISIBLE_TAGS = 4;

/** Returns the segments of the tags to show, those that match `query` first. */
function getTagSegments(tags, query) {
  const hasMatch = (segments) => segments.some((segment) => segment.isMatch);
  return tags
    .map((tag) => highlightText(`#${tag}`, query))
    .sort((left, right) => hasMatch(right) - hasMatch(left))
    .slice(0, MAX_VISIBLE_TAGS);
}

/** `note` is a card of `searchRepository`. By default, pressing it opens the note. */
function NoteCard({ note, timeText, query = "", onPress }) {
  const styles = useStyles(createStyles);
  const { isLowStimulation, shouldStack } = useTheme();
  const { openNote } = useRecordNavigation();
  const badge = isLowStimulation ? null : ITEM_BADGES[note.itemKind];
  const overflowTagCount = note.tags.length - MAX_VISIBLE_TAGS;

  return (
    <Touchable
      onPress={onPress ?? (() => openNote(note.id))}
      style={styles.card}
    >
      <HighlightedText
        segments={note.snippet}
        numberOfLines={shouldStack ? 4 : 3}
      />
      <View style={styles.details}>
        {badge && (
          <View testID="badge" style={styles.badgeIcon}>
            <Icon name={badge.icon} size={14} color="textSubtle" />
          </View>
        )}
        <AppText variant="caption" color="textSubtle">
          {badge ? `${badge.label} · ${timeText}` : timeText}
        </AppText>
        {note.isConflictCopy && (
          <AppText variant="captionStrong" color="warning">
            Second version
          </AppText>
        )}
        {getTagSegments(note.tags, query).map((segments, index) => (
          <HighlightedText
            key={index}
            segments={segments}
            variant="captionStrong"
            color="accent"
            style={styles.tag}
          />
        ))}
        {overflowTagCount > 0 && (
          <AppText
            variant="caption"
            color="textSubtle"
          >{`+${overflowTagCount}`}</AppText>
        )}
      </View>
    </Touchable>
  );
}

export default memo(
  NoteCard,
  (previous, next) =>
    previous.onPress === next.onPress && isEqualData(previous, next),
);
