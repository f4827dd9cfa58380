import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import Checkbox from "./Checkbox";
import { createStyles } from "./Checkbox.styles";

/** A square checkbox whose label is part of its target. */
export default function CheckboxRow(props) {
  const styles = useStyles(createStyles);
  return (
    <Checkbox style={styles.row} markStyle={styles.square} {...props}>
      <AppText style={styles.label}>{props.label}</AppText>
    </Checkbox>
  );
}
