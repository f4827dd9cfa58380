import { View } from "react-native";
import { hideToast } from "../../presentation/toast";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import InlineAction from "./InlineAction";
import { createStyles } from "./ToastMessage.styles";

export default function ToastMessage({
  toast: { kind, message, action },
  onLayout,
}) {
  const styles = useStyles(createStyles);
  const isError = kind === "error";

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View onLayout={onLayout} style={styles.container}>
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
