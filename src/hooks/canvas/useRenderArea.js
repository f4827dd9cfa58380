import { useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { containsRect, expandRect } from "../../domain/canvas/rects";
import { toBoardRect } from "../../domain/canvas/viewport";

// Margins around the visible area, as fractions of its size.
const RENDER_MARGIN = 0.6;
const REFRESH_MARGIN = 0.15;
const SHRINK_MARGIN = 2.5;
const MIN_DETAIL_ZOOM = 0.45;

function getAreaAround(viewport, size, margin) {
  "worklet";
  const view = toBoardRect(
    { x: 0, y: 0, width: size.width, height: size.height },
    viewport,
  );
  return expandRect(view, view.width * margin, view.height * margin);
}

function getRenderArea(viewport, size) {
  "worklet";
  return {
    area: getAreaAround(viewport, size, RENDER_MARGIN),
    isZoomedOut: viewport.scale < MIN_DETAIL_ZOOM,
  };
}

/**
 * The `{ area, isZoomedOut }` to render. It changes only when the view nears the
 * area's edge, zooms far into it or crosses MIN_DETAIL_ZOOM, so most frames of a
 * pan cause no render.
 */
export function useRenderArea(viewport, openingViewport, size) {
  const [renderArea, setRenderArea] = useState(() =>
    getRenderArea(openingViewport, size),
  );
  const requestedArea = useSharedValue(renderArea);

  useAnimatedReaction(
    () => viewport.get(),
    (current) => {
      const { area, isZoomedOut } = requestedArea.get();
      const nextArea = getRenderArea(current, size);
      const isCovered = containsRect(
        area,
        getAreaAround(current, size, REFRESH_MARGIN),
      );
      if (
        isCovered &&
        isZoomedOut === nextArea.isZoomedOut &&
        containsRect(getAreaAround(current, size, SHRINK_MARGIN), area)
      )
        return;
      requestedArea.set(nextArea);
      scheduleOnRN(setRenderArea, nextArea);
    },
  );

  return renderArea;
}
