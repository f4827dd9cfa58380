import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import SectionLabel from "./SectionLabel";
import { createStyles } from "./SegmentedControl.styles";
import Touchable from "./Touchable";

/** `options` maps each value to its label. A line holds three, or four if `isNarrow`. */
export default function SegmentedControl({
  label,
  options,
  value,
  isNarrow = false,
  onChange,
}) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <SectionLabel title={label} isCompact />
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {Object.entries(options).map(([option, optionLabel]) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              isNarrow && styles.narrow,
              option === value && styles.selected,
            ]}
          >
            <AppText
              variant="captionStrong"
              color={option === value ? "onPrimary" : "text"}
            >
              {optionLabel}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
