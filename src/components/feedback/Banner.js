import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./Banner.styles";
import InlineAction from "./InlineAction";

const TEXT_COLORS = {
  warning: "warning",
  danger: "danger",
  success: "success",
  neutral: "text",
};

// A longer message takes the full width, with its action below.
const MAX_SHORT_MESSAGE_LENGTH = 80;

/** A notice in the content. `action` is an optional `{ label, onPress }`. */
export default function Banner({
  message,
  icon = "alert-circle",
  tone = "warning",
  action,
  style,
}) {
  const styles = useStyles(createStyles);
  const color = TEXT_COLORS[tone];
  const isLong = message.length > MAX_SHORT_MESSAGE_LENGTH;
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <View style={[styles.content, isLong && styles.longContent]}>
        <Icon name={icon} size={18} color={color} style={styles.icon} />
        <AppText variant="caption" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <InlineAction {...action} color={color} style={styles.action} />
      )}
    </View>
  );
}
