import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** Measures the view that takes `viewportProps`. `visibleHeight` is its part above the keyboard. */
export function useVisibleHeight() {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const viewportRef = useRef(null);
  const [frame, setFrame] = useState({ top: 0, height: windowHeight });

  function measureViewport() {
    viewportRef.current?.measureInWindow((_left, top, _width, height) => {
      // A detached screen measures 0.
      if (height > 0) setFrame({ top, height });
    });
  }

  return {
    viewportProps: { ref: viewportRef, onLayout: measureViewport },
    visibleHeight: Math.min(
      frame.height,
      windowHeight - keyboardHeight - frame.top,
    ),
  };
}
