import { useMemo } from "react";
import { cullNodes } from "../../domain/canvas/boardLayout";
import { useTheme } from "../../theme/useTheme";

const MAX_ZOOMED_OUT_NODE_COUNT = 60;

/**
 * The `nodes` and routed `links` of `board` inside `area`. `isOverview` is true
 * for many nodes at a zoom too small to read, and no link is then routed.
 */
export function useVisibleBoard(board, routeLinks, { area, isZoomedOut }) {
  const { textScale } = useTheme();
  return useMemo(() => {
    const nodes = cullNodes(board.nodes, area);
    const isOverview = isZoomedOut && nodes.length > MAX_ZOOMED_OUT_NODE_COUNT;
    const links = isOverview ? [] : routeLinks(board, area, textScale);
    return { nodes, links, isOverview };
  }, [board, area, isZoomedOut, routeLinks, textScale]);
}
