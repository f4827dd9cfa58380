import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from "react";
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { getBoardBounds } from "../../domain/canvas/boardBounds";
import { layOutNode } from "../../domain/canvas/nodeLayout";
import {
  doRectsOverlap,
  getBounds,
  scaleRect,
} from "../../domain/canvas/rects";
import {
  findNearestRect,
  getFittedViewport,
  toBoardPoint,
  getCenter,
  getReadableViewport,
  revealRect,
  toBoardRect,
  zoomViewport,
} from "../../domain/canvas/viewport";
import { getCanvasToolbarHeight } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";

const MARGIN = 16;
// A toast of one or two lines with its padding, at a text scale of 1.
const TOAST_HEIGHT = 72;
const EMPTY_BOUNDS = { x: 0, y: 0, width: 1, height: 1 };

/** The part of the board's area that no control covers. */
function getFrame(size, coveredHeight) {
  return {
    x: MARGIN,
    y: MARGIN,
    width: size.width - 2 * MARGIN,
    height: Math.max(1, size.height - 2 * MARGIN - coveredHeight),
  };
}

/**
 * The board's viewport as a shared value. It keeps `selectedNode` in view, tells
 * `onViewEmptyChange` whether every node is out of view, and gives `ref` the methods
 * `getView`, `zoomBy`, `fitToScreen`, `showNearestNode` and `revealEdit`.
 */
export function useBoardViewport(
  ref,
  { board, routeLinks, size, selectedNode, isEditing, onViewEmptyChange },
) {
  const { nodes } = board;
  const theme = useTheme();
  const { textScale, motionDurationMs } = theme;
  const { bottom } = useSafeAreaInsets();
  const frame = getFrame(
    size,
    isEditing ? 0 : getCanvasToolbarHeight(theme) + bottom,
  );
  // The room is reserved in advance, so that a toast never pans the board.
  const toastHeight = isEditing ? 0 : TOAST_HEIGHT * textScale;
  const frameAboveToast = {
    ...frame,
    height: Math.max(1, frame.height - toastHeight),
  };
  const rects = useMemo(() => nodes.map((node) => node.rect), [nodes]);
  const getContentBounds = () =>
    rects.length > 0
      ? getBoardBounds(board, routeLinks, textScale)
      : EMPTY_BOUNDS;
  const [openingViewport] = useState(() =>
    getReadableViewport(
      getContentBounds(),
      (selectedNode ?? nodes[0])?.rect ?? EMPTY_BOUNDS,
      frame,
    ),
  );
  const viewport = useSharedValue(openingViewport);

  function animateViewport(target) {
    viewport.set(
      withTiming(target, {
        duration: motionDurationMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }

  const revealSelection = useEffectEvent(() => {
    if (!selectedNode) return;
    animateViewport(
      revealRect(viewport.get(), selectedNode.rect, frameAboveToast),
    );
  });
  useEffect(
    () => revealSelection(),
    [selectedNode?.id, selectedNode?.rect.height, frame.height, isEditing],
  );

  useAnimatedReaction(
    () => {
      const view = toBoardRect(frame, viewport.get());
      return !rects.some((rect) => doRectsOverlap(rect, view));
    },
    (isViewEmpty, wasViewEmpty) => {
      if (isViewEmpty !== wasViewEmpty)
        scheduleOnRN(onViewEmptyChange, isViewEmpty);
    },
  );

  function getNearestRect() {
    const center = toBoardPoint(getCenter(frame), viewport.get());
    return rects.length > 0 ? findNearestRect(rects, center) : EMPTY_BOUNDS;
  }

  // `nodes` may not include the edit yet, so positions come from its records.
  function revealEdit({ record, movedNodes }) {
    const getRect = (node) => layOutNode(node, textScale).rect;
    const current = viewport.get();
    if (movedNodes?.length > 0) {
      const bounds = getBounds(movedNodes.map(getRect));
      animateViewport(
        getReadableViewport(bounds, getRect(record), frameAboveToast),
      );
    } else if (record?.fromNodeId) {
      animateViewport(
        rects
          .filter(
            ({ id }) => id === record.fromNodeId || id === record.toNodeId,
          )
          .reduce((target, rect) => revealRect(target, rect, frame), current),
      );
    } else if (record?.x !== undefined) {
      animateViewport(revealRect(current, getRect(record), frame));
    }
  }

  useImperativeHandle(ref, () => ({
    getView: () => scaleRect(toBoardRect(frame, viewport.get()), 1 / textScale),
    zoomBy: (factor) =>
      animateViewport(zoomViewport(viewport.get(), getCenter(frame), factor)),
    fitToScreen: () =>
      animateViewport(
        getFittedViewport(
          viewport.get(),
          getContentBounds(),
          getNearestRect(),
          frame,
        ),
      ),
    showNearestNode: () =>
      animateViewport(
        getReadableViewport(getContentBounds(), getNearestRect(), frame),
      ),
    revealEdit,
  }));

  return { viewport, openingViewport };
}
