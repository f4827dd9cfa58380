import { useCallback, useState } from "react";
import {
  saveEditedTitle,
  updateItem,
} from "../../database/items/itemRepository";
import { getTimeRangeError } from "../../domain/item";
import { useTextEditor } from "../data/useTextEditor";
import { useWrite } from "../data/useWrite";

/** Saves each valid edit of `item`. An invalid time range is only shown. */
export function useItemEditor(item) {
  const runWrite = useWrite();
  const [invalidRange, setInvalidRange] = useState(null);
  const titleEditor = useTextEditor(
    item.title,
    useCallback(
      (transaction, title, baseTitle) =>
        saveEditedTitle(transaction, item.id, title, baseTitle),
      [item.id],
    ),
  );

  function updateFields(changes) {
    if ("end" in changes) {
      const isInvalid = Boolean(getTimeRangeError(changes));
      setInvalidRange(isInvalid ? changes : null);
      if (isInvalid) return;
    }
    runWrite((transaction) => updateItem(transaction, item.id, changes));
  }

  return { values: { ...item, ...invalidRange }, updateFields, titleEditor };
}
