import { useKeepAwake } from "expo-keep-awake";
import { View } from "react-native";
import { useElapsedSeconds } from "../../hooks/useElapsedSeconds";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles } from "./ListeningStatus.styles";

export default function ListeningStatus() {
  const styles = useStyles(createStyles);
  const seconds = useElapsedSeconds();
  // The auto-lock would end the recording. Deactivation rejects once Android has
  // destroyed the activity, which has already released the wake lock.
  useKeepAwake("dictation", { suppressDeactivateWarnings: true });
  return (
    <View style={styles.status}>
      <AppText variant="captionStrong" color="accent">
        {`Listening · ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        Stays on this phone
      </AppText>
    </View>
  );
}
