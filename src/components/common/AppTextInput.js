import { TextInput } from "react-native";
import { useTheme } from "../../theme/useTheme";

/** A text input with the theme's type and colours, and no frame. */
export default function AppTextInput({
  label,
  variant = "body",
  style,
  ...props
}) {
  const { typography, colors, isDark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      placeholderTextColor={colors.textSubtle}
      textAlignVertical={props.multiline ? "top" : "center"}
      style={[typography[variant], { color: colors.text }, style]}
      {...props}
    />
  );
}
