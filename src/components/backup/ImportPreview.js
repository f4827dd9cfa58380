import { View } from "react-native";
import { toDateKey } from "../../domain/dates";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Banner from "../feedback/Banner";
import { createStyles } from "./backupStyles";
import ImportSummary from "./ImportSummary";

/** `errorMessage` is set after an import that stopped partway. */
export default function ImportPreview({
  exportedAt,
  summary,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles(createStyles);
  const dateText = useDateFormat().formatDate(
    toDateKey(exportedAt),
    useToday(),
  );
  return (
    <View style={styles.stack}>
      {errorMessage && <Banner message={errorMessage} />}
      <View style={styles.textBlock}>
        <AppText role="heading" variant="heading">
          Backup from {dateText}
        </AppText>
        <AppText color="textSubtle">It will join what is already here.</AppText>
      </View>
      <ImportSummary summary={summary} />
      <View style={styles.actions}>
        <Button
          label={errorMessage ? "Try again" : "Import"}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </View>
  );
}
