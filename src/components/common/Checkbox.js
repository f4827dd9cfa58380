import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./Checkbox.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Place it beside a row's pressable area: a screen reader skips nested controls. */
export default function Checkbox({
  label,
  isChecked,
  onChange,
  style,
  markStyle,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.circle, markStyle, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={15} color="onPrimary" />}
      </View>
      {children}
    </Touchable>
  );
}
