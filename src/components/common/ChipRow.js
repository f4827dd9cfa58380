import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./ChipRow.styles";

/** Chips that wrap onto further lines. */
export default function ChipRow({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.row, style]} {...props} />;
}
