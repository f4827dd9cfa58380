import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./SectionToggle.styles";

export default function SectionToggle({ title, icon, isExpanded, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={18} color="textSubtle" style={styles.icon} />
      <AppText variant="captionStrong" color="textSubtle" style={styles.title}>
        {title}
      </AppText>
      <Icon
        name={isExpanded ? "chevron-up" : "chevron-down"}
        color="textSubtle"
      />
    </Touchable>
  );
}
