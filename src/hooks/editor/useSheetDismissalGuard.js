import { useEffect, useState } from "react";
import { useSheetStore } from "../../stores/sheetStore";

/**
 * While `isActive`, dismissing the open sheet sets `isConfirming` instead of closing
 * it. `cancelDismissal()`, or dismissing it again, resets `isConfirming`.
 */
export function useSheetDismissalGuard(isActive) {
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    useSheetStore.setState({
      onDismiss: () => setIsConfirming((wasConfirming) => !wasConfirming),
    });
    return () => useSheetStore.setState({ onDismiss: null });
  }, [isActive]);

  return { isConfirming, cancelDismissal: () => setIsConfirming(false) };
}
