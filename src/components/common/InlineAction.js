import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import { createStyles } from "./InlineAction.styles";
import Touchable from "./Touchable";

/** The underlined action of a banner or a toast. */
export default function InlineAction({ label, color, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
