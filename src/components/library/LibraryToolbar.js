import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useAi } from "../../hooks/useAi";
import { useStyles } from "../../theme/useStyles";
import AskField from "../ai/AskField";
import Button from "../common/Button";
import Chip from "../common/Chip";
import { createStyles } from "./LibraryToolbar.styles";

const SORT_OPTIONS = {
  newest: { label: "Newest first", icon: "arrow-down", opposite: "oldest" },
  oldest: { label: "Oldest first", icon: "arrow-up", opposite: "newest" },
};

/** During a search only the sort order stays, to leave room for the results. */
export default function LibraryToolbar({
  isSearching,
  onEditTag,
  sortOrder,
  onChangeSortOrder,
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isEnabled: isAiEnabled } = useAi();
  const { label, icon, opposite } = SORT_OPTIONS[sortOrder];

  return (
    <View style={styles.container}>
      {!isSearching && (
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
        {onEditTag && (
          <Button
            label="Edit tag"
            icon="edit-2"
            variant="subtleLink"
            onPress={onEditTag}
          />
        )}
        {!isSearching && !onEditTag && (
          <Button
            label="Recently deleted"
            icon="trash-2"
            variant="subtleLink"
            onPress={() => navigation.navigate("DeletedNotes")}
          />
        )}
        <Button
          label={label}
          icon={icon}
          variant="subtleLink"
          accessibilityHint="Reverses the order"
          onPress={() => onChangeSortOrder(opposite)}
          style={styles.sortButton}
        />
      </View>
    </View>
  );
}
