import { Text } from "react-native";
import { useTheme } from "../../theme/useTheme";

/** `variant` is a key of the theme's typography, and `color` of its palette. */
export default function AppText({
  variant = "body",
  color = "text",
  style,
  ...props
}) {
  const { typography, colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
