import { useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useContentPadding } from "../../hooks/useContentPadding";
import { styles } from "./ScreenScrollView.styles";
import ScreenToast from "./ScreenToast";

// Keeps the control that follows a focused field above the keyboard as well.
const FOCUSED_FIELD_CLEARANCE = 72;

function FieldScrollView(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      {...props}
    />
  );
}

/**
 * A screen's scrolling content, with the toast below it. Without `hasTextFields`
 * it ignores the keyboard, and mounts faster.
 */
export default function ScreenScrollView({
  hasTextFields = true,
  contentContainerStyle,
  ...props
}) {
  const ScrollComponent = hasTextFields ? FieldScrollView : ScrollView;
  const padding = useContentPadding();
  // The content keeps the frame's height, so that a toast moves nothing in it.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      testID="screen-scroll-frame"
      onLayout={(event) => setMinHeight(event.nativeEvent.layout.height)}
      style={styles.frame}
    >
      <ScrollComponent
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { minHeight },
          padding,
          contentContainerStyle,
        ]}
        {...props}
      />
      <ScreenToast />
    </View>
  );
}
