import { useCallback } from "react";
import CanvasEditor from "../components/canvas/CanvasEditor";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import { getCanvasContent } from "../database/canvas/canvasRepository";
import { useQuery } from "../hooks/data/useQuery";

const TABLES = ["canvases", "canvasNodes", "canvasLinks", "notes"];

export default function CanvasEditorScreen({ route }) {
  const { canvasId, nodeId } = route.params;
  const query = useQuery(
    useCallback(
      (transaction) => getCanvasContent(transaction, canvasId),
      [canvasId],
    ),
    TABLES,
  );
  if (query.data?.canvas)
    return <CanvasEditor content={query.data} requestedNodeId={nodeId} />;
  return (
    <MissingRecordScreen
      title="Canvas"
      query={query}
      message="Your other canvases are in the Canvas tab."
    />
  );
}
