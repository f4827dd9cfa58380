import { useEffect, useRef } from "react";

/** Returns a ref for a list that scrolls to its top when `contentKey` changes. */
export function useScrollReset(contentKey) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);
  return listRef;
}
