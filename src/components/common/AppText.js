import { Text } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./AppText.styles";

/** `variant` is a key of the theme's typography, and `color` of its palette. */
export default function AppText({
  variant = "body",
  color = "text",
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Text
      allowFontScaling={false}
      style={[styles[variant], styles[color], style]}
      {...props}
    />
  );
}
