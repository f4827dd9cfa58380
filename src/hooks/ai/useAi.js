import { useState } from "react";
import { useSettingsStore } from "../../stores/settingsStore";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";

/** `isEnabled` is true when the device has the model and the user has not turned it off. */
export function useAi() {
  const { aiEngine } = useServices();
  const [isSupported, setIsSupported] = useState(() => aiEngine.isAvailable());
  const isTurnedOn = useSettingsStore((settings) => settings.aiEnabled);
  useAppStateChange(() => setIsSupported(aiEngine.isAvailable()));
  return { isSupported, isEnabled: isSupported && isTurnedOn };
}
