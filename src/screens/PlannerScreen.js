import { useDeferredValue } from "react";
import PlannerList from "../components/planner/PlannerList";
import Screen from "../components/screen/Screen";
import { useSettingsStore } from "../stores/settingsStore";

export default function PlannerScreen() {
  // Deferred, so that the slider follows the finger while the list catches up.
  const energyLevel = useDeferredValue(
    useSettingsStore((settings) => settings.energyLevel),
  );
  return (
    <Screen title="Planner" isTab>
      <PlannerList energyLevel={energyLevel} />
    </Screen>
  );
}
