import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { getTimeRangeError } from "../../domain/item/itemRules";
import { openSheet } from "../../stores/sheetStore";
import ConfirmSheet from "../sheet/ConfirmSheet";

/** While the time range of `event` cannot be saved, asks before the screen closes. */
export default function InvalidRangeGuard({ event }) {
  const navigation = useNavigation();
  const error = getTimeRangeError(event);
  usePreventRemove(Boolean(error), ({ data }) => {
    openSheet(ConfirmSheet, {
      title: "Leave without the new time?",
      message: `${error} If you leave now, the event keeps its last saved time.`,
      cancelLabel: "Keep editing",
      confirmLabel: "Leave",
      onConfirm: () => navigation.dispatch(data.action),
    });
  });
  return null;
}
