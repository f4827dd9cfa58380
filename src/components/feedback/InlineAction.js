import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import { createStyles } from "./InlineAction.styles";

/** The underlined action of a banner or a toast. */
export default function InlineAction({ label, color, onPress, style }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={[styles.target, style]}>
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
