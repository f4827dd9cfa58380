import { useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { containsRect, expandRect } from "../../domain/canvas/rects";
import { toBoardRect } from "../../domain/canvas/viewport";

// Margins around the visible area, as fractions of its size.
const RENDER_MARGIN = 0.6;
const REFRESH_MARGIN = 0.15;
const SHRINK_MARGIN = 2.5;

function getAreaAround(viewport, size, margin) {
  "worklet";
  const view = toBoardRect(
    { x: 0, y: 0, width: size.width, height: size.height },
    viewport,
  );
  return expandRect(view, view.width * margin, view.height * margin);
}

/**
 * The part of the board to render. It changes only when the view nears its edge
 * or has zoomed far into it, so most frames of a pan cause no render.
 */
export function useRenderArea(viewport, openingViewport, size) {
  const [renderArea, setRenderArea] = useState(() =>
    getAreaAround(openingViewport, size, RENDER_MARGIN),
  );
  const requestedArea = useSharedValue(renderArea);

  useAnimatedReaction(
    () => viewport.get(),
    (current) => {
      const area = requestedArea.get();
      const isCovered = containsRect(
        area,
        getAreaAround(current, size, REFRESH_MARGIN),
      );
      if (
        isCovered &&
        containsRect(getAreaAround(current, size, SHRINK_MARGIN), area)
      )
        return;
      const nextArea = getAreaAround(current, size, RENDER_MARGIN);
      requestedArea.set(nextArea);
      scheduleOnRN(setRenderArea, nextArea);
    },
  );

  return renderArea;
}
