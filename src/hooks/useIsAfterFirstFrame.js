import { useEffect, useState } from "react";

const NOT_DRAWN = Symbol("not drawn");

/**
 * False until the calling component's first frame is drawn, and again for one frame
 * after the optional `contentKey` changes. Content that waits for it must follow
 * the rest, so that it moves nothing when it mounts.
 */
export function useIsAfterFirstFrame(contentKey) {
  const [drawnKey, setDrawnKey] = useState(NOT_DRAWN);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDrawnKey(contentKey));
    return () => cancelAnimationFrame(frameId);
  }, [contentKey]);
  return drawnKey === contentKey;
}
