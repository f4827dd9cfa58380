import { memo } from "react";
import { FlatList } from "react-native";
import { useStyles } from "../../theme/useStyles";
import Chip from "../common/Chip";
import { createStyles } from "./TagFilter.styles";

/** `selectedTag` is null for "All". Pressing the selected tag clears it. */
function TagFilter({ tags, selectedTag, onChangeFilter }) {
  const styles = useStyles(createStyles);
  if (tags.length === 0) return null;
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Filter by tag"
      data={[null, ...tags]}
      keyExtractor={(tag) => `#${tag ?? ""}`}
      renderItem={({ item: tag }) => (
        <Chip
          label={tag === null ? "All" : `#${tag}`}
          isSelected={tag === selectedTag}
          onPress={() =>
            onChangeFilter({ tag: tag === selectedTag ? null : tag })
          }
        />
      )}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(TagFilter);
