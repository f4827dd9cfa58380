import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import EmptyState from "../feedback/EmptyState";
import { createStyles } from "./backupStyles";

const OPERATIONS = {
  export: {
    title: "Preparing your file",
    message: "Next, you’ll choose where to keep it.",
  },
  preview: {
    title: "Reading your file",
    message: "Nothing changes until you say so.",
  },
  import: {
    title: "Importing",
    message: "You can keep using Lowtide.",
  },
};

/** `operation` is a key of `OPERATIONS`. */
export default function BackupProgress({ operation, percent, onCancel }) {
  const styles = useStyles(createStyles);
  const { title, message } = OPERATIONS[operation];
  return (
    <View style={styles.stack}>
      <EmptyState title={title} message={message} />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <AppText variant="caption" color="textSubtle">
          {percent}%
        </AppText>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </View>
  );
}
