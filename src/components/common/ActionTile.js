import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./ActionTile.styles";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A card-shaped button for a `ButtonRow`. */
export default function ActionTile({
  label,
  icon,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
