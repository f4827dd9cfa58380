import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import { createStyles } from "./SectionLabel.styles";

/** A section's heading, with an optional control as `children`. */
export default function SectionLabel({
  title,
  isCompact = false,
  style,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.row,
        isCompact && styles.compact,
        children && styles.withControl,
        style,
      ]}
    >
      <AppText
        role="heading"
        variant="label"
        color="textSubtle"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
