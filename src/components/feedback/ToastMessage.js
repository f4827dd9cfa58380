import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFooterStore } from "../../stores/footerStore";
import { useSheetStore } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import InlineAction from "./InlineAction";
import { createStyles } from "./ToastMessage.styles";

const TAB_BAR_CLEARANCE = 68;

export default function ToastMessage({ message, action, isError, onHide }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const footerHeight = useFooterStore((state) => state.height);
  const marginBottom = Math.max(
    keyboardHeight,
    footerHeight,
    bottom + TAB_BAR_CLEARANCE,
  );

  const isSheetOpen = useSheetStore((state) => state.isOpen);
  // A confirmation would overlap the sheet's buttons.
  if (isSheetOpen && !isError) return null;

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View style={[styles.container, { marginBottom }]}>
      <View testID="toast" style={styles.toast}>
        <Icon
          name={isError ? "alert-circle" : "check"}
          color="onPrimary"
          style={styles.icon}
        />
        <AppText
          variant="button"
          color="onPrimary"
          numberOfLines={isError ? undefined : 3}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <InlineAction
            label={action.label}
            color="onPrimary"
            onPress={runAction}
          />
        )}
      </View>
    </View>
  );
}
