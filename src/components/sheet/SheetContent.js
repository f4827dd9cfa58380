import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useWindowDimensions, View } from "react-native";
import { useContentPadding } from "../../hooks/useContentPadding";
import { dismissSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { createStyles } from "./SheetContent.styles";

/**
 * The root of every component that is passed to `openSheet`. `isFullHeight`
 * keeps the sheet still while the length of its content changes.
 */
export default function SheetContent({
  title,
  subtitle,
  isFullHeight = false,
  children,
}) {
  const minHeight = useWindowDimensions().height;
  const styles = useStyles(createStyles);
  const padding = useContentPadding();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[styles.content, padding, isFullHeight && { minHeight }]}
      >
        <View>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              label="Close"
              icon="x"
              variant="plain"
              onPress={dismissSheet}
            />
          </View>
          {subtitle ? (
            <AppText variant="caption" color="textSubtle">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
