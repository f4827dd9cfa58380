import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getBounds, scaleRect } from "../../domain/canvas/rects";
import {
  fitViewport,
  getCenter,
  getReadableViewport,
  revealRect,
  toBoardRect,
  zoomViewport,
} from "../../domain/canvas/viewport";
import { getCanvasToolbarHeight } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";

const MARGIN = 16;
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
 * The board's viewport as a shared value. It keeps `selectedNode` in view, and
 * gives `ref` the methods `getView`, `zoomBy` and `fitToScreen`.
 */
export function useBoardViewport(
  ref,
  { nodes, size, selectedNode, isEditing },
) {
  const theme = useTheme();
  const { textScale, motionDurationMs } = theme;
  const { bottom } = useSafeAreaInsets();
  const frame = getFrame(
    size,
    isEditing ? 0 : getCanvasToolbarHeight(theme) + bottom,
  );
  const getNodeBounds = () =>
    nodes.length > 0 ? getBounds(nodes.map((node) => node.rect)) : EMPTY_BOUNDS;
  const [openingViewport] = useState(() =>
    getReadableViewport(
      getNodeBounds(),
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
    if (selectedNode)
      animateViewport(revealRect(viewport.get(), selectedNode.rect, frame));
  });
  useEffect(
    () => revealSelection(),
    [selectedNode?.id, selectedNode?.rect.height, frame.height, isEditing],
  );

  useImperativeHandle(ref, () => ({
    getView: () => scaleRect(toBoardRect(frame, viewport.get()), 1 / textScale),
    zoomBy: (factor) =>
      animateViewport(zoomViewport(viewport.get(), getCenter(frame), factor)),
    fitToScreen: () => animateViewport(fitViewport(getNodeBounds(), frame)),
  }));

  return { viewport, openingViewport };
}
