import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastFrame from "./ToastFrame";

/**
 * Shows `toast` below a scroll view, which it shortens instead of covering.
 * It pads itself by its overlap with the keyboard or the home bar, and by at
 * least `minBottomPadding`.
 */
export default function ToastSlot({ toast, minBottomPadding = 0 }) {
  const { height: windowHeight } = useWindowDimensions();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const slotRef = useRef(null);
  const [bottomEdge, setBottomEdge] = useState(0);

  function measureBottomEdge() {
    slotRef.current?.measureInWindow((_left, top, _width, height) =>
      setBottomEdge(top + height),
    );
  }

  const visibleBottom = windowHeight - Math.max(keyboardHeight, bottomInset);
  const paddingBottom = Math.max(minBottomPadding, bottomEdge - visibleBottom);
  return (
    <View
      ref={slotRef}
      testID="toast-slot"
      onLayout={measureBottomEdge}
      style={{ paddingBottom }}
    >
      <ToastFrame toast={toast} />
    </View>
  );
}
