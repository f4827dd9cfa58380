import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import Checkbox from "./Checkbox";
import { createStyles } from "./Checkbox.styles";

/** A square checkbox whose label is part of its target. `children` go below the label. */
export default function CheckboxRow({ children, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Checkbox style={styles.row} markStyle={styles.square} {...props}>
      <View style={styles.label}>
        <AppText>{props.label}</AppText>
        {children}
      </View>
    </Checkbox>
  );
}
