import { useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { cullBoard } from "../../domain/canvas/boardLayout";
import { useBoardGestures } from "../../hooks/canvas/useBoardGestures";
import { useBoardInteraction } from "../../hooks/canvas/useBoardInteraction";
import { useBoardViewport } from "../../hooks/canvas/useBoardViewport";
import { useRenderArea } from "../../hooks/canvas/useRenderArea";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./Board.styles";
import {
  LinkLabel,
  LinkLine,
  MovingLinkLabel,
  MovingLinkLine,
} from "./BoardLink";
import { BoardNode, MovingBoardNode } from "./BoardNode";
import DotGrid from "./DotGrid";
import LinkPreview from "./LinkPreview";

/**
 * Draws the nodes and links near the viewport. Panning changes one transform.
 * Only the dragged node and its links are animated components.
 */
export default function BoardSurface({
  ref,
  board,
  size,
  actions,
  selectedNode,
  isEditing,
  onClearSelection,
  onViewEmptyChange,
}) {
  const styles = useStyles(createStyles);
  const { viewport, openingViewport } = useBoardViewport(ref, {
    nodes: board.nodes,
    size,
    selectedNode,
    isEditing,
    onViewEmptyChange,
  });
  const renderArea = useRenderArea(viewport, openingViewport, size);
  const { draggedNodeId, handlers } = useBoardInteraction({
    board,
    viewport,
    actions,
    isEditing,
    onClearSelection,
  });
  const { gesture, dragRect, pendingLink } = useBoardGestures({
    nodes: board.nodes,
    viewport,
    handlers,
  });
  const { nodes, links } = useMemo(
    () => cullBoard(board, renderArea),
    [board, renderArea],
  );
  const isMoving = (link) =>
    link.fromNodeId === draggedNodeId || link.toNodeId === draggedNodeId;
  const dragReach = Math.hypot(renderArea.width, renderArea.height) / 2;

  const worldStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <DotGrid viewport={viewport} />
        <Animated.View testID="board-world" style={[styles.world, worldStyle]}>
          {links.map((link) =>
            isMoving(link) ? (
              <MovingLinkLine
                key={link.id}
                link={link}
                dragRect={dragRect}
                dragReach={dragReach}
              />
            ) : (
              <LinkLine key={link.id} link={link} />
            ),
          )}
          {links.map((link) =>
            isMoving(link) ? (
              <MovingLinkLabel key={link.id} link={link} dragRect={dragRect} />
            ) : (
              <LinkLabel key={link.id} link={link} />
            ),
          )}
          {nodes.map((node) =>
            node.id === draggedNodeId ? (
              <MovingBoardNode key={node.id} node={node} dragRect={dragRect} />
            ) : (
              <BoardNode
                key={node.id}
                node={node}
                isSelected={node === selectedNode}
              />
            ),
          )}
          <LinkPreview pendingLink={pendingLink} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
