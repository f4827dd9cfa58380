import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import { createStyles } from "./ReminderQuestion.styles";

export default function ReminderQuestion({ onAccept, onDecline }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.question}>
      <AppText>Want a reminder for things with a time?</AppText>
      <ChipRow>
        <Chip
          label="Yes, always"
          icon="bell"
          tone="accent"
          onPress={onAccept}
        />
        <Chip label="Only when I ask" onPress={onDecline} />
      </ChipRow>
    </View>
  );
}
