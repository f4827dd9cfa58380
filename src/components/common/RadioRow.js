import Icon from "./Icon";
import ListRow from "./ListRow";

/** A `ListRow` that is one option of a radio group. */
export default function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected && <Icon name="check" />}
      {...props}
    />
  );
}
