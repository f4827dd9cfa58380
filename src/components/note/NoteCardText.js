import { useTheme } from "../../theme/useTheme";
import HighlightedText from "../common/HighlightedText";

/** `title` and `snippet` are those of `createNotePreview`. */
export default function NoteCardText({ title, snippet, isSubdued = false }) {
  const { shouldStack } = useTheme();
  return (
    <>
      {title && (
        <HighlightedText
          segments={title}
          variant={isSubdued ? "body" : "bodyStrong"}
          color={isSubdued ? "textSubtle" : "text"}
          numberOfLines={2}
        />
      )}
      {snippet.length > 0 && (
        <HighlightedText
          segments={snippet}
          color={title || isSubdued ? "textSubtle" : "text"}
          numberOfLines={shouldStack ? 4 : 3}
        />
      )}
    </>
  );
}
