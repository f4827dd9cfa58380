import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { TABLE } from "../../database/events";
import { findAnswerSources } from "../../database/search/noteRetrieval";
import { useQuery } from "../data/useQuery";

const TABLES = [TABLE.notes, TABLE.items];

/**
 * The current sources for `question`, undefined until read. They change only while
 * the screen is focused, so that editing a source does not run the model at each autosave.
 */
export function useAnswerSources(question) {
  const { data, error, retry } = useQuery(
    useCallback(
      (transaction) => findAnswerSources(transaction, question),
      [question],
    ),
    TABLES,
  );
  const [sources, setSources] = useState(data);
  if (useIsFocused() && sources !== data) setSources(data);
  return { sources, error, retry };
}
