import { useNavigation } from "@react-navigation/native";
import { dismissToast } from "../presentation/toast";

/**
 * A note or an item that is opened from the canvas `sourceCanvasId` gets a screen
 * of its own, so that Back returns to that canvas.
 */
export function useRecordNavigation(sourceCanvasId) {
  const navigation = useNavigation();

  function openRecord(screenName, params) {
    // A confirmation toast would overlap the new screen's actions.
    dismissToast("confirmation");
    // A record that is already open is returned to, and not opened a second time.
    navigation.navigate(screenName, params, { pop: true });
  }

  return {
    openNote: (noteId, initialBody) =>
      openRecord("Note", { noteId, sourceCanvasId, initialBody }),
    openItem: (itemId) => openRecord("Item", { itemId, sourceCanvasId }),
    openCanvas: (canvasId, nodeId) =>
      openRecord("CanvasEditor", { canvasId, nodeId }),
  };
}
