import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { memoByData } from "../common/memoByData";
import AppText from "../common/AppText";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import { createStyles } from "./NoteCard.styles";

const ITEM_BADGES = {
  task: { icon: "check-circle", label: "Task" },
  event: { icon: "calendar", label: "Event" },
};
const MAX_VISIBLE_TAGS = 4;

/** The line below a note card's text. `tags` holds the segments of each tag. */
function NoteCardDetails({ itemKind, timeText, isConflictCopy, tags }) {
  const styles = useStyles(createStyles);
  const { isLowStimulation } = useTheme();
  const badge = isLowStimulation ? null : ITEM_BADGES[itemKind];
  const overflowTagCount = tags.length - MAX_VISIBLE_TAGS;

  return (
    <View style={styles.details}>
      <AppText variant="caption" color="textSubtle">
        {timeText}
      </AppText>
      {badge && (
        <View testID="badge" style={styles.badge}>
          <Icon name={badge.icon} size={14} color="textSubtle" />
          <AppText variant="caption" color="textSubtle">
            {badge.label}
          </AppText>
        </View>
      )}
      {isConflictCopy && (
        <AppText variant="captionStrong" color="warning">
          Second version
        </AppText>
      )}
      {tags.slice(0, MAX_VISIBLE_TAGS).map((segments, index) => (
        <HighlightedText
          key={index}
          segments={segments}
          variant="captionStrong"
          color="accent"
          style={styles.tag}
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

export default memoByData(NoteCardDetails);
