import { useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { createLinkRouter } from "../../domain/canvas/routing/linkRouter";
import { useBoardGestures } from "../../hooks/canvas/useBoardGestures";
import { useBoardInteraction } from "../../hooks/canvas/useBoardInteraction";
import { useBoardViewport } from "../../hooks/canvas/useBoardViewport";
import { useRenderArea } from "../../hooks/canvas/useRenderArea";
import { useVisibleBoard } from "../../hooks/canvas/useVisibleBoard";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "./Board.styles";
import { LinkLabel, MovingLinkLabel, MovingLinkLine } from "./BoardLink";
import { BoardNode, MovingBoardNode } from "./BoardNode";
import BoardOverview from "./BoardOverview";
import DotGrid from "./DotGrid";
import LinkPreview from "./LinkPreview";
import RouteLine from "./RouteLine";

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
  const [routeLinks] = useState(createLinkRouter);
  const { viewport, openingViewport } = useBoardViewport(ref, {
    board,
    routeLinks,
    size,
    selectedNode,
    isEditing,
    onViewEmptyChange,
  });
  const renderArea = useRenderArea(viewport, openingViewport, size);
  const { nodes, links, isOverview } = useVisibleBoard(
    board,
    routeLinks,
    renderArea,
  );
  const { draggedNodeId, handlers } = useBoardInteraction({
    board: { nodes: board.nodes, links },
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
  const cards = isOverview
    ? nodes.filter((node) => node.id === draggedNodeId)
    : nodes;
  const isMoving = (link) =>
    link.fromNodeId === draggedNodeId || link.toNodeId === draggedNodeId;
  const dragReach =
    Math.hypot(renderArea.area.width, renderArea.area.height) / 2;

  const worldStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <DotGrid viewport={viewport} />
        <Animated.View testID="board-world" style={[styles.world, worldStyle]}>
          {isOverview && <BoardOverview nodes={nodes} links={board.links} />}
          {links.map((link) =>
            isMoving(link) ? (
              <MovingLinkLine
                key={link.id}
                link={link}
                dragRect={dragRect}
                dragReach={dragReach}
              />
            ) : (
              <RouteLine
                key={link.id}
                route={link.route}
                relation={link.relation}
                area={renderArea.area}
              />
            ),
          )}
          {links.map((link) =>
            isMoving(link) ? (
              <MovingLinkLabel key={link.id} link={link} dragRect={dragRect} />
            ) : (
              <LinkLabel
                key={link.id}
                labelRect={link.route.labelRect}
                relation={link.relation}
              />
            ),
          )}
          {cards.map((node) =>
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
