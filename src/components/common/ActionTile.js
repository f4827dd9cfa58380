import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./ActionTile.styles";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A card-shaped button for a `ButtonRow`. */
export default function ActionTile({ label, icon, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
