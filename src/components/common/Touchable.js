import { useId } from "react";
import { Pressable } from "react-native";
import { isDoubleTap } from "../../utils/isDoubleTap";

const PRESSED_STYLE = { opacity: 0.6 };

// Shared by all controls: a tap often moves another control under the finger,
// such as the next task's circle, and a double tap must not act on that one too.
let lastTap = null;

/**
 * The base of every control: a button role and a pressed state. The second tap
 * of a double tap is ignored, unless both taps are on one control that `isRepeatable`.
 */
export default function Touchable({
  style,
  onPress,
  isRepeatable = false,
  ...props
}) {
  const controlId = useId();

  function handlePress(event) {
    const tap = {
      x: event?.nativeEvent.pageX,
      y: event?.nativeEvent.pageY,
      time: Date.now(),
      controlId,
    };
    const isRepeat = isRepeatable && lastTap?.controlId === controlId;
    if (!isRepeat && isDoubleTap(lastTap, tap)) return;
    lastTap = tap;
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
