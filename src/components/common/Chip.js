import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import { createStyles } from "./Chip.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLORS = {
  neutral: "text",
  accent: "accent",
  danger: "danger",
  tentative: "accent",
  selected: "onPrimary",
};

/** A pill. Passing `isSelected` makes it a radio button, unless `role` is given. */
export default function Chip({
  label,
  icon,
  badge,
  trailingIcon,
  tone = "neutral",
  isSelected,
  ...props
}) {
  const styles = useStyles(createStyles);
  const appearance = isSelected ? "selected" : tone;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, styles[appearance]]}>
        {badge}
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
