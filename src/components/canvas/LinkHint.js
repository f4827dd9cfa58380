import { View } from "react-native";
import { useFlagStore } from "../../stores/flagStore";
import { useStyles } from "../../theme/useStyles";
import Banner from "../feedback/Banner";
import { createStyles } from "./LinkHint.styles";

export default function LinkHint() {
  const styles = useStyles(createStyles);
  const isDismissed = useFlagStore((flags) => flags.isLinkHintDismissed);
  if (isDismissed) return null;
  return (
    <View style={styles.column}>
      <Banner
        tone="neutral"
        icon="link"
        message="To link two ideas, hold one, then drag to the other."
        action={{
          label: "Got it",
          onPress: () => useFlagStore.setState({ isLinkHintDismissed: true }),
        }}
      />
    </View>
  );
}
