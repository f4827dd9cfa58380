import { useLayoutEffect, useMemo, useState } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { hideToast } from "../../presentation/toast";
import { useTheme } from "../../theme/useTheme";
import ToastMessage from "./ToastMessage";

const TOAST_TYPES = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/**
 * Slides `toast` in, and lets the user swipe it away. The library positions it
 * absolutely, so this frame takes its height in the layout, and clips the slide
 * so that it crosses no control below.
 */
export default function ToastFrame({ toast }) {
  const { motionDurationMs } = useTheme();
  const [height, setHeight] = useState(0);

  // The library restarts its animation when this object changes.
  const animationConfig = useMemo(
    () => ({ type: "timing", duration: motionDurationMs }),
    [motionDurationMs],
  );

  // After a passive effect, the message would miss the first frame.
  useLayoutEffect(() => {
    const onLayout = ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
    Toast.show({ type: "message", props: { toast, onLayout } });
  }, [toast]);

  return (
    <View style={{ height, overflow: "hidden", pointerEvents: "box-none" }}>
      <Toast
        config={TOAST_TYPES}
        type="message"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        autoHide={false}
        onHide={hideToast}
        animationConfig={animationConfig}
      />
    </View>
  );
}
