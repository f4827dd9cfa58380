import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import ReminderPermissionRequest from "../capture/ReminderPermissionRequest";
import ReminderQuestion from "../capture/ReminderQuestion";
import { createStyles } from "./ReminderPrompts.styles";

/** The reminder question, or else the permission request. `question` is the result of `useReminderQuestion`. */
export default function ReminderPrompts({ question, hasAddedReminder }) {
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
  return (
    (hasAddedReminder || question.isAccepted) && (
      <ReminderPermissionRequest style={styles.prompt} />
    )
  );
}
