import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import { createStyles } from "./NoteCard.styles";

const ITEM_BADGES = {
  task: { icon: "check-circle", label: "Task" },
  event: { icon: "calendar", label: "Event" },
};
const DONE_BADGE = { icon: "check", label: "Done" };
const MAX_VISIBLE_TAGS = 4;

/** Low stimulation omits the kind of the linked item, and shows the rest as plain text. */
function listBadges(
  { checklist, siteName, isDone, itemKind },
  isLowStimulation,
) {
  const itemBadge = isLowStimulation ? null : ITEM_BADGES[itemKind];
  return [
    isDone ? DONE_BADGE : itemBadge,
    checklist && {
      icon: "check-square",
      label: `${checklist.checkedCount} of ${checklist.lineCount}`,
    },
    siteName && { icon: "link", label: siteName },
  ].filter(Boolean);
}

/** The line below a note card's text. */
export default function NoteCardDetails({ note, timeText }) {
  const styles = useStyles(createStyles);
  const { isLowStimulation } = useTheme();
  const overflowTagCount = note.tagSegments.length - MAX_VISIBLE_TAGS;

  return (
    <View style={styles.details}>
      <AppText variant="caption" color="textSubtle">
        {timeText}
      </AppText>
      {listBadges(note, isLowStimulation).map(({ icon, label }) => (
        <View
          key={icon}
          testID={isLowStimulation ? undefined : "badge"}
          style={styles.badge}
        >
          {!isLowStimulation && (
            <Icon name={icon} size={14} color="textSubtle" />
          )}
          <AppText
            variant="caption"
            color="textSubtle"
            numberOfLines={1}
            // The end of a long host is what names the site.
            ellipsizeMode="head"
            style={styles.shrinkingText}
          >
            {label}
          </AppText>
        </View>
      ))}
      {note.isConflictCopy && (
        <AppText variant="captionStrong" color="warning">
          Second version
        </AppText>
      )}
      {note.tagSegments.slice(0, MAX_VISIBLE_TAGS).map((segments, index) => (
        <HighlightedText
          key={index}
          segments={segments}
          variant="captionStrong"
          color={note.isDone ? "textSubtle" : "accent"}
          style={styles.shrinkingText}
        />
      ))}
      {overflowTagCount > 0 && (
        <AppText variant="caption" color="textSubtle">
          {`+${overflowTagCount}`}
        </AppText>
      )}
    </View>
  );
}
