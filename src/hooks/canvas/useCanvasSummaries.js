import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { listCanvasSummaries } from "../../database/canvas/canvasRepository";
import { usePagedQuery } from "../data/usePagedQuery";

const TABLES = ["canvases", "canvasNodes", "canvasLinks"];
const NO_TABLES = [];

/** The pages of the canvas list. It does not reload while a screen, such as the editor, covers the tabs. */
export function useCanvasSummaries() {
  const stackNavigation = useNavigation().getParent();
  const [isCovered, setIsCovered] = useState(false);
  useEffect(
    () => stackNavigation.addListener("blur", () => setIsCovered(true)),
    [stackNavigation],
  );
  useEffect(
    () => stackNavigation.addListener("focus", () => setIsCovered(false)),
    [stackNavigation],
  );
  return usePagedQuery(listCanvasSummaries, isCovered ? NO_TABLES : TABLES);
}
