import { createEventEmitter } from "./createEventEmitter";

/** expo-quick-actions with its patch. The launcher keeps the items across a restart. */
export function createQuickActionsStub() {
  const actionEvents = createEventEmitter();
  let items = [];
  let pendingActionId = null;

  return {
    async setItems(nextItems) {
      items = nextItems;
    },
    addListener: actionEvents.addListener,
    takePendingActionId() {
      const actionId = pendingActionId;
      pendingActionId = null;
      return actionId;
    },

    /** Selects the launcher's item with `title`, whether or not the app is running. */
    selectItem(title) {
      const selectedItem = items.find((item) => item.title === title);
      pendingActionId = selectedItem.id;
      actionEvents.emitEvent(selectedItem);
    },
    endProcess() {
      pendingActionId = null;
      actionEvents.removeAllListeners();
    },
  };
}
