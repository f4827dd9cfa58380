import { useIsAfterFirstFrame } from "../../hooks/useIsAfterFirstFrame";

/** Mounts `children` after the frame that shows their siblings, and once `isReady`. */
export default function AfterFirstFrame({ isReady = true, children }) {
  return useIsAfterFirstFrame() && isReady ? children : null;
}
