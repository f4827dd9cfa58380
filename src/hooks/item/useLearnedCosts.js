import { useCallback } from "react";
import { applyLearnedCosts } from "../../database/item/learnedCost";
import { useQuery } from "../data/useQuery";

const NO_TABLES = [];

/** The `energyCost` of each of `items`, which needs a stable identity, after `applyLearnedCosts`. */
export function useLearnedCosts(items) {
  const { data: learnedItems = items } = useQuery(
    useCallback(
      (transaction) => applyLearnedCosts(transaction, items),
      [items],
    ),
    NO_TABLES,
  );
  return learnedItems.map((item) => item.energyCost);
}
