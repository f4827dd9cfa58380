import { highlightText } from "../../domain/search/highlight";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import HighlightedText from "../common/HighlightedText";
import { memoByData } from "../common/memoByData";
import Touchable from "../common/Touchable";
import { createStyles } from "./NoteCard.styles";
import NoteCardDetails from "./NoteCardDetails";

/** Returns the segments of each tag, those that match `query` first. */
function highlightTags(tags, query) {
  const hasMatch = (segments) => segments.some((segment) => segment.isMatch);
  return tags
    .map((tag) => highlightText(`#${tag}`, query))
    .sort((left, right) => hasMatch(right) - hasMatch(left));
}

/** `note` is a card of `searchRepository`. By default, pressing it opens the note. */
function NoteCard({ note, timeText, query = "", onPress }) {
  const styles = useStyles(createStyles);
  const { shouldStack } = useTheme();
  const { openNote } = useRecordNavigation();

  return (
    <Touchable
      onPress={onPress ?? (() => openNote(note.id))}
      style={styles.card}
    >
      <HighlightedText
        segments={note.snippet}
        numberOfLines={shouldStack ? 4 : 3}
      />
      <NoteCardDetails
        itemKind={note.itemKind}
        timeText={timeText}
        isConflictCopy={note.isConflictCopy}
        tags={highlightTags(note.tags, query)}
      />
    </Touchable>
  );
}

export default memoByData(NoteCard);
