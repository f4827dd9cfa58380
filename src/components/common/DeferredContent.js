import { useDeferredValue } from "react";

/** Mounts `children` in a background render, after the first frame of its parent. */
export default function DeferredContent({ children }) {
  const isAfterFirstFrame = useDeferredValue(true, false);
  return isAfterFirstFrame ? children : null;
}
