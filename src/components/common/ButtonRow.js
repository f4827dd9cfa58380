import { Children } from "react";
import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./ButtonRow.styles";

/** Lays its children out in equal columns, or stacked when text is large. */
export default function ButtonRow({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}
