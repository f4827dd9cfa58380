import { useNavigation, usePreventRemove } from "@react-navigation/native";
import ConfirmSheet from "../../components/sheet/ConfirmSheet";
import { openSheet } from "../../stores/sheetStore";

/** While `hasUnsavedText`, asks before the screen closes. */
export function useUnsavedTextGuard(hasUnsavedText, onDiscard) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    openSheet(ConfirmSheet, {
      title: "Leave without saving?",
      message:
        "Your latest changes couldn’t be saved. If you leave now, the text goes back to how it was last saved.",
      cancelLabel: "Keep editing",
      confirmLabel: "Leave",
      onConfirm: () => {
        onDiscard();
        navigation.dispatch(data.action);
      },
    });
  });
}
