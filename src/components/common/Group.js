import { Children } from "react";
import { View } from "react-native";
import GroupRow from "./GroupRow";

/** A card whose children are rows, divided by lines. */
export default function Group({ children, ...props }) {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <GroupRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupRow>
      ))}
    </View>
  );
}
