import { useIsAfterFirstFrame } from "../../hooks/useIsAfterFirstFrame";

/** Mounts `children` after the frame that shows their siblings. */
export default function AfterFirstFrame({ children }) {
  return useIsAfterFirstFrame() ? children : null;
}
