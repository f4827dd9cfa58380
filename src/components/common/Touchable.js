import { Pressable } from "react-native";

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: a button role and a pressed state. */
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
