import { View } from "react-native";
import { useContentPadding } from "../../hooks/useContentPadding";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./ScreenFooter.styles";

/** Buttons that stay below a screen's scrolling content and its toast. */
export default function ScreenFooter({ children }) {
  const styles = useStyles(createStyles);
  const padding = useContentPadding();
  return <View style={[styles.footer, padding]}>{children}</View>;
}
