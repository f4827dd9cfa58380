import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./GroupRow.styles";

/** One row's share of a card's frame. Virtualized lists use it directly. */
export default function GroupRow({ isFirst, isLast, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}
