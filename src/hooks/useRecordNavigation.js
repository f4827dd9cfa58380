import { useNavigation } from "@react-navigation/native";

// A record that is already open is returned to, and not opened a second time.
const OPTIONS = { pop: true };

export function useRecordNavigation() {
  const navigation = useNavigation();
  return {
    openNote: (noteId) => navigation.navigate("Note", { noteId }, OPTIONS),
    openItem: (itemId) => navigation.navigate("Item", { itemId }, OPTIONS),
    openCanvas: (canvasId, nodeId) =>
      navigation.navigate("CanvasEditor", { canvasId, nodeId }, OPTIONS),
  };
}
