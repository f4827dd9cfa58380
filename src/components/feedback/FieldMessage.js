import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./FieldMessage.styles";

/** An error, or a notice, beside its field. Renders nothing without `message`. */
export default function FieldMessage({ message, isError = true, style }) {
  const styles = useStyles(createStyles);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;

  const color = isError ? "danger" : "textSubtle";
  return (
    <View style={[styles.row, style]}>
      <Icon
        name={isError ? "alert-circle" : "info"}
        size={16}
        color={color}
        style={styles.icon}
      />
      <AppText variant="caption" color={color} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}
