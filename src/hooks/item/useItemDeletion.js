import { useNavigation } from "@react-navigation/native";
import { deleteItem, restoreItem } from "../../database/item/itemRepository";
import { useSettingsStore } from "../../stores/settingsStore";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useSingleFlight } from "../useSingleFlight";

function describeDeletion({ kind, recurrence, status }) {
  if (kind === "event") return "Event deleted";
  return recurrence && status !== "done"
    ? "Task deleted. It won’t repeat."
    : "Task deleted";
}

/** `runDeletion` takes the options of `deleteItem`. */
export function useItemDeletion(item, calendarWrite, titleEditor) {
  const navigation = useNavigation();
  const runUndoableWrite = useUndoableWrite();
  const isConnected = useSettingsStore(
    (settings) => settings.calendarId !== null,
  );

  const runDeletion = useSingleFlight(async (options) => {
    // Undo restores the stored item, so the title is stored first.
    await titleEditor.flush();
    titleEditor.discard();
    const isSaved = await runUndoableWrite({
      message: describeDeletion(item),
      write: (transaction) => deleteItem(transaction, item.id, options),
      undo: (transaction, deletedItem) =>
        restoreItem(transaction, deletedItem, options),
    });
    if (isSaved) navigation.goBack();
  });

  return {
    isInCalendar: isConnected && Boolean(calendarWrite?.calendarEventId),
    runDeletion,
  };
}
