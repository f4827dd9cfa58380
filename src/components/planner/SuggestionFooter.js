import { View } from "react-native";
import { useSuggestionActions } from "../../hooks/planner/useSuggestionActions";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import { createStyles } from "./PlannerRow.styles";

/** Add all, for the `suggestions` on screen, and the number of those that follow. */
export default function SuggestionFooter({
  suggestions,
  remainingCount,
  onAdded,
}) {
  const styles = useStyles(createStyles);
  const { acceptSuggestions } = useSuggestionActions(onAdded);
  return (
    <View style={styles.groupFooter}>
      {suggestions.length > 1 && (
        <Button
          label={`Add all ${suggestions.length}`}
          variant="link"
          onPress={() => acceptSuggestions(suggestions)}
        />
      )}
      {remainingCount > 0 && (
        <AppText variant="caption" color="textSubtle" style={styles.caption}>
          {`${remainingCount} more after ${suggestions.length > 1 ? "these" : "this one"}`}
        </AppText>
      )}
    </View>
  );
}
