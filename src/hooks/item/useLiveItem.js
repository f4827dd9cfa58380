import { useCallback } from "react";
import { TABLE } from "../../database/events";
import { getItem } from "../../database/item/itemRepository";
import { useQuery } from "../data/useQuery";

const TABLES = [TABLE.items];

/** The stored version of `initialItem`, for a sheet, whose props do not update. */
export function useLiveItem(initialItem) {
  const { id } = initialItem;
  const { data } = useQuery(
    useCallback((transaction) => getItem(transaction, id), [id]),
    TABLES,
  );
  return data ?? initialItem;
}
