import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { openSheet } from "../../stores/sheetStore";
import ConfirmSheet from "../sheet/ConfirmSheet";

/** While a `useTextEditor` field cannot be saved, asks before the screen closes. */
export default function UnsavedTextGuard({ editor }) {
  const navigation = useNavigation();
  usePreventRemove(Boolean(editor.errorMessage), ({ data }) => {
    openSheet(ConfirmSheet, {
      title: "Leave without saving?",
      message:
        "Your latest changes couldn’t be saved. If you leave now, the text goes back to how it was last saved.",
      cancelLabel: "Keep editing",
      confirmLabel: "Leave",
      onConfirm: () => {
        editor.discard();
        navigation.dispatch(data.action);
      },
    });
  });
  return null;
}
