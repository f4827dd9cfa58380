import { useNavigation } from "@react-navigation/native";
import { dismissToast } from "../presentation/toast";

export function useRecordNavigation() {
  const navigation = useNavigation();

  function openRecord(screenName, params) {
    // A confirmation toast would overlap the new screen's actions.
    dismissToast("confirmation");
    // A record that is already open is returned to, and not opened a second time.
    navigation.navigate(screenName, params, { pop: true });
  }

  return {
    openNote: (noteId) => openRecord("Note", { noteId }),
    openItem: (itemId) => openRecord("Item", { itemId }),
    openCanvas: (canvasId, nodeId) =>
      openRecord("CanvasEditor", { canvasId, nodeId }),
  };
}
