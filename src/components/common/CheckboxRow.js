import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import { createStyles } from "./Checkbox.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A square checkbox whose label is part of its target. */
export default function CheckboxRow({ label, isChecked, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, styles.row]}
    >
      <View style={[styles.circle, styles.square, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={15} color="onPrimary" />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}
