import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { openSheet } from "../../stores/sheetStore";
import UnsavedTextSheet from "../sheet/UnsavedTextSheet";

/** While a `useTextEditor` field cannot be saved, asks before the screen closes. */
export default function UnsavedTextGuard({ editor }) {
  const navigation = useNavigation();
  usePreventRemove(Boolean(editor.errorMessage), ({ data }) => {
    openSheet(UnsavedTextSheet, {
      onConfirm: () => {
        editor.discard();
        navigation.dispatch(data.action);
      },
    });
  });
  return null;
}
