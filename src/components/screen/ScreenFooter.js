import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { useContentPadding } from "../../hooks/useContentPadding";
import { useFooterStore } from "../../stores/footerStore";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./ScreenFooter.styles";

/** Buttons below a screen's scrolling content, which a toast never covers. */
export default function ScreenFooter({ children }) {
  const styles = useStyles(createStyles);
  const padding = useContentPadding();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useFooterStore.setState({ height });
      return () => useFooterStore.setState({ height: 0 });
    }, [height]),
  );

  return (
    <View
      testID="screen-footer"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, padding]}
    >
      {children}
    </View>
  );
}
