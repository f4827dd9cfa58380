import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { FlatList, View } from "react-native";
import { useScrollReset } from "../../hooks/useScrollReset";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import Chip from "../common/Chip";
import EditTagSheet from "./EditTagSheet";
import { createStyles } from "./TagFilter.styles";

/** Null stands for "All". `selectedTag` follows it, so that its chip is on screen. */
function orderTags(tags, selectedTag) {
  return tags.length === 0 ? [] : [...new Set([null, selectedTag, ...tags])];
}

/** The Library's row of chips. Pressing the selected tag clears it. */
function TagFilter({ tags, selectedTag, canOrganize, onChangeFilter }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const listRef = useScrollReset(selectedTag);
  if (tags.length === 0 && !canOrganize) return null;

  const selectTag = (tag) => onChangeFilter({ tag });
  const renderTag = ({ item: tag }) => (
    <View style={styles.chips}>
      <Chip
        label={tag === null ? "All" : `#${tag}`}
        isSelected={tag === selectedTag}
        onPress={() => selectTag(tag === selectedTag ? null : tag)}
      />
      {tag !== null && tag === selectedTag && (
        <Chip
          label="Edit tag"
          icon="edit-2"
          tone="accent"
          onPress={() =>
            openSheet(EditTagSheet, { tag, onReplaced: selectTag })
          }
        />
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Filter by tag"
      data={orderTags(tags, selectedTag)}
      keyExtractor={(tag) => `#${tag ?? ""}`}
      renderItem={renderTag}
      ListHeaderComponent={
        canOrganize && selectedTag === null ? (
          <Chip
            label="Organize"
            icon="layers"
            tone="accent"
            onPress={() => navigation.navigate("Organize")}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(TagFilter);
