import Toast from "react-native-toast-message";
import { useTheme } from "../../theme/useTheme";
import ToastMessage from "./ToastMessage";

const TOAST_TYPES = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <ToastMessage message={text1} onHide={hide} {...props} />,
};

/** Shows the toasts of `presentation/toast.js`. */
export default function ToastHost() {
  const { motionDurationMs } = useTheme();
  return (
    <Toast
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      animationConfig={{ type: "timing", duration: motionDurationMs }}
    />
  );
}
