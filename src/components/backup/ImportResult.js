import { View } from "react-native";
import { describeImportResult } from "../../presentation/backupText";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import EmptyState from "../feedback/EmptyState";
import { createStyles } from "./backupStyles";
import ImportSummary from "./ImportSummary";

/** A finished import, or a backup that would change nothing. */
export default function ImportResult({ summary, onDone }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stack}>
      <EmptyState {...describeImportResult(summary)} />
      <ImportSummary summary={summary} isFinished />
      <Button label="Done" onPress={onDone} />
    </View>
  );
}
