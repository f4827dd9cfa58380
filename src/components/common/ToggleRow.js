import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import ListRow from "./ListRow";
import { createStyles } from "./ToggleRow.styles";

/** A `ListRow` that is a switch across its whole width. */
export default function ToggleRow({ isOn, onChange, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}
