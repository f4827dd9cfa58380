import { View } from "react-native";
import { useElapsedSeconds } from "../../hooks/useElapsedSeconds";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles } from "./ListeningStatus.styles";

export default function ListeningStatus() {
  const styles = useStyles(createStyles);
  const seconds = useElapsedSeconds();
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
