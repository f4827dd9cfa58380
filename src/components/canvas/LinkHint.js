import { View } from "react-native";
import { getCardText } from "../../domain/canvas/canvasText";
import { useFlagStore } from "../../stores/flagStore";
import { useStyles } from "../../theme/useStyles";
import Banner from "../feedback/Banner";
import { createStyles } from "./LinkHint.styles";

/** Shown once `board` has two nodes with text and no link, until it is dismissed. */
export default function LinkHint({ board }) {
  const styles = useStyles(createStyles);
  const isDismissed = useFlagStore((flags) => flags.isLinkHintDismissed);
  if (isDismissed || board.links.length > 0) return null;
  if (board.nodes.filter((node) => getCardText(node) !== "").length < 2)
    return null;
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
