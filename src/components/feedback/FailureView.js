import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import EmptyState from "./EmptyState";
import { createStyles } from "./FailureView.styles";
import FieldMessage from "./FieldMessage";

/** A full-screen failure. It needs neither navigation nor the database. */
export default function FailureView({
  title,
  message,
  hasRetryFailed,
  onRetry,
}) {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState title={title} message={message}>
          <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
        </EmptyState>
        <FieldMessage
          message={hasRetryFailed && "Tried again, and it still didn’t work."}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
