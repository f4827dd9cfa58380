import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import ReminderPermissionRequest from "../capture/ReminderPermissionRequest";
import ReminderQuestion from "../capture/ReminderQuestion";
import MissingPermissionBanner from "./MissingPermissionBanner";
import { createStyles } from "./ReminderPrompts.styles";

/**
 * At most one prompt about reminders. `question` is the result of `useReminderQuestion`.
 */
export default function ReminderPrompts({
  question,
  hasAddedReminder,
  hasUpcomingReminder,
}) {
  const styles = useStyles(createStyles);
  if (question.isOpen)
    return (
      <View style={styles.prompt}>
        <ReminderQuestion
          onAccept={question.acceptReminders}
          onDecline={question.declineReminders}
        />
      </View>
    );
  if (hasAddedReminder || question.isAccepted)
    return <ReminderPermissionRequest style={styles.prompt} />;
  return (
    hasUpcomingReminder && <MissingPermissionBanner style={styles.prompt} />
  );
}
