import { ActivityIndicator, View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./ProgressCard.styles";

/** Work that takes a moment. It shows no spinner when motion is reduced. */
export default function ProgressCard({ message, detail }) {
  const styles = useStyles(createStyles);
  const { colors, isMotionReduced } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      style={styles.card}
    >
      <View aria-hidden>
        {isMotionReduced ? (
          <Icon name="clock" color="accent" />
        ) : (
          <ActivityIndicator color={colors.accent} />
        )}
      </View>
      <View style={styles.text}>
        <AppText>{message}</AppText>
        {detail && (
          <AppText variant="caption" color="textSubtle">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
