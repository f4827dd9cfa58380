import { useCallback, useState } from "react";
import { saveEditedTitle } from "../../database/item/itemRepository";
import { getTimeRangeError } from "../../domain/item/itemRules";
import { useItemUpdate } from "./useItemUpdate";
import { useTitleEditor } from "./useTitleEditor";

/** Saves each valid edit of `item`. An invalid time range is only shown. */
export function useItemEditor(item) {
  const saveChanges = useItemUpdate(item);
  const [invalidRange, setInvalidRange] = useState(null);
  const titleEditor = useTitleEditor(
    item.title,
    useCallback(
      (transaction, title, baseTitle) =>
        saveEditedTitle(transaction, item.id, title, baseTitle),
      [item.id],
    ),
    "Title changed",
  );

  function updateFields(changes) {
    if ("end" in changes) {
      const isInvalid = Boolean(getTimeRangeError(changes));
      setInvalidRange(isInvalid ? changes : null);
      if (isInvalid) return;
    }
    saveChanges(changes);
  }

  return {
    values: { ...item, ...invalidRange },
    updateFields,
    discardInvalidRange: () => setInvalidRange(null),
    titleEditor,
  };
}
