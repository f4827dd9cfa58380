import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./Screen.styles";
import ScreenHeader from "./ScreenHeader";

/** The frame of every screen: safe area, header and a content column. */
export default function Screen({
  children,
  isFullWidth = false,
  ...headerProps
}) {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <View style={[styles.content, !isFullWidth && styles.column]}>
        {children}
      </View>
    </View>
  );
}
