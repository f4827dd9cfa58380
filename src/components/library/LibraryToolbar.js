import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useAi } from "../../hooks/ai/useAi";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AskField from "../ai/AskField";
import Button from "../common/Button";
import Chip from "../common/Chip";
import EditTagSheet from "./EditTagSheet";
import { createStyles } from "./LibraryToolbar.styles";
import SyncPausedLine from "./SyncPausedLine";

const SORT_OPTIONS = {
  newest: { label: "Newest first", icon: "arrow-down", opposite: "oldest" },
  oldest: { label: "Oldest first", icon: "arrow-up", opposite: "newest" },
};

/** During a search most tools are hidden, to leave room for the results. Ranked results have no sort order. */
function LibraryToolbar({
  isSearching,
  hasResults,
  isRanked,
  tag,
  sortOrder,
  onChangeFilter,
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isEnabled: isAiEnabled } = useAi();
  const { label, icon, opposite } = SORT_OPTIONS[sortOrder];
  const editTag = () =>
    openSheet(EditTagSheet, {
      tag,
      onReplaced: (replacement) => onChangeFilter({ tag: replacement }),
    });

  return (
    <View style={styles.container}>
      <SyncPausedLine />
      {hasResults && !isSearching && (
        <View style={styles.tools}>
          {isAiEnabled && (
            <View style={styles.askField}>
              <AskField
                placeholder="Ask your notes"
                onAsk={(question) => navigation.navigate("Ask", { question })}
              />
            </View>
          )}
          <Chip
            label="Organize"
            icon="layers"
            tone="accent"
            onPress={() => navigation.navigate("Organize")}
          />
        </View>
      )}
      <View style={styles.links}>
        {tag !== null && (
          <Button
            label="Edit tag"
            icon="edit-2"
            variant="subtleLink"
            onPress={editTag}
          />
        )}
        {tag === null && !isSearching && (
          <Button
            label="Recently deleted"
            icon="trash-2"
            variant="subtleLink"
            onPress={() => navigation.navigate("DeletedNotes")}
          />
        )}
        {hasResults && !isRanked && (
          <Button
            label={label}
            icon={icon}
            variant="subtleLink"
            accessibilityHint="Reverses the order"
            onPress={() => onChangeFilter({ sortOrder: opposite })}
            style={styles.sortButton}
          />
        )}
      </View>
    </View>
  );
}

export default memo(LibraryToolbar);
