import { useEffect, useState } from "react";

/**
 * False until the calling component's first frame is drawn. Content that waits
 * for it must follow the rest, so that it moves nothing when it mounts.
 */
export function useIsAfterFirstFrame() {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}
