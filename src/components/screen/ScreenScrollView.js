import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useContentPadding } from "../../hooks/useContentPadding";

// Keeps the control that follows a focused field above the keyboard as well.
const FOCUSED_FIELD_CLEARANCE = 72;

export default function ScreenScrollView({ contentContainerStyle, ...props }) {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1 }, padding, contentContainerStyle]}
      {...props}
    />
  );
}
