import { useIsFocused } from "@react-navigation/native";
import { listCanvasSummaries } from "../database/canvasRepository";
import { usePagedQuery } from "./usePagedQuery";

const TABLES = ["canvases", "canvasNodes", "canvasLinks"];
const NO_TABLES = [];

/** The pages of the canvas list. It does not reload beneath an open editor. */
export function useCanvasSummaries() {
  return usePagedQuery(
    listCanvasSummaries,
    useIsFocused() ? TABLES : NO_TABLES,
  );
}
